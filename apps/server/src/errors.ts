import { API_ERRORS, apiErrorSchema, type ApiErrorCode } from '@coach/core/api-error';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from './clock';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = API_ERRORS[code].message,
    readonly headers: Record<string, number | string> = {},
  ) {
    super(message);
  }
}

export function tooManyTries(waitMs: number): ApiError {
  const [unit, unitMs] = waitMs > HOUR_MS ? (['hour', HOUR_MS] as const) : (['minute', MINUTE_MS] as const);
  const when = new Intl.RelativeTimeFormat('en-GB').format(Math.ceil(waitMs / unitMs), unit);
  return new ApiError('too_many_tries', `Too many tries. Try again ${when}`, {
    'retry-after': Math.ceil(waitMs / 1000),
  });
}

/** The answers of a route, for its schema. */
export const FAILURES = { default: apiErrorSchema };
export const NO_CONTENT = { 204: z.undefined().describe('Done'), ...FAILURES };

/** What the log keeps of an error. A failed query's own message and details hold people's addresses. */
export function loggedError(error: Error): { type: string; message: string; stack: string; code?: string } {
  const cause: NodeJS.ErrnoException =
    error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  return { type: cause.name, code: cause.code, message: cause.message, stack: cause.stack ?? '' };
}

function expectedError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    return new ApiError('bad_request', `${instancePath.slice(1) || error.validationContext}: ${message}`);
  }
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error.statusCode === 403 || error.statusCode === 404) return new ApiError('not_found');
}

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

/** Answers every error as `{error, message}`, and one that nobody expected as `unexpected`. */
export function answerErrors(unexpected: ApiErrorCode): ErrorHandler {
  return (error, request, reply) => {
    reply.type('application/json').header('cache-control', 'no-store');
    const expected = expectedError(error);
    if (!expected && error.statusCode !== undefined && error.statusCode < 500) {
      reply.code(error.statusCode).send({ error: 'bad_request', message: error.message });
      return;
    }
    if (!expected) request.log.error({ err: error }, 'A request failed');
    const { code, message, headers } = expected ?? new ApiError(unexpected);
    reply.code(API_ERRORS[code].status).headers(headers).send({ error: code, message });
  };
}
