import type { ApiErrorCode } from '@coach/core/api-error';

/** Why a call to our server failed: one of its own refusals, or no usable answer at all. */
export class ServerError extends Error {
  constructor(
    readonly code: ApiErrorCode | 'unreachable' | 'malformed',
    message: string,
  ) {
    super(message);
  }
}
