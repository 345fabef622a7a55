import type { FastifyRequest } from 'fastify';

/** A proxy that compresses an answer marks its tag as weak, so only the quoted part is compared. */
export function hasCopy(request: Pick<FastifyRequest, 'headers'>, etag: string): boolean {
  return request.headers['if-none-match']?.includes(etag.replace(/^W\//, '')) ?? false;
}
