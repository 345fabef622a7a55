import { z } from 'zod';

/** Every error that the server answers with. The app may show each message as it is. */
export const API_ERRORS = {
  bad_request: { status: 400, message: 'The request is not valid' },
  wrong_code: { status: 400, message: 'That code is wrong or has expired' },
  signed_out: { status: 401, message: 'Please sign in again' },
  host_only: { status: 403, message: 'Only the host can do that' },
  not_found: { status: 404, message: 'Not found' },
  unknown_video: { status: 404, message: 'That workout is no longer in the library' },
  unknown_partner: { status: 404, message: 'She is no longer one of your recent partners' },
  invite_not_valid: { status: 404, message: 'Invite not valid' },
  session_over: { status: 404, message: 'This session has ended' },
  session_full: { status: 409, message: 'Session full' },
  too_large: { status: 413, message: 'The request is too large' },
  no_plan: { status: 422, message: 'No plan can be made from these workouts' },
  too_many_tries: { status: 429, message: 'Too many tries. Please wait a little' },
  server_error: { status: 500, message: 'Something went wrong on our side' },
  unavailable: { status: 503, message: 'Sign-in unavailable' },
} as const;
export type ApiErrorCode = keyof typeof API_ERRORS;

export const apiErrorSchema = z.object({
  error: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: z.string(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
