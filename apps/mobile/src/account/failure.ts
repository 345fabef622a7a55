import { API_ERRORS } from '@coach/core/api-error';
import { ServerError } from '@/services/server-error';

/** What to tell her when a call about her account or a live session fails. */
export function failureMessage(error: unknown): string {
  const refused = error instanceof ServerError && error.code in API_ERRORS;
  return refused ? error.message : API_ERRORS.unavailable.message;
}
