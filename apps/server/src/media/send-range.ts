import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { CACHE_BUT_ASK } from '../web/headers';
import { hasCopy } from './etag';

export interface RangedFile {
  type: string;
  size: number;
  etag: string;
  /** The bytes from `start` up to, but without, `end`. */
  read(start: number, end: number): AsyncIterable<Uint8Array>;
}

const PAST_THE_END = -1;

function askedRange({ headers }: FastifyRequest, file: RangedFile): parseRange.Range | 'all' | 'none' {
  const unchanged = (headers['if-range'] ?? file.etag) === file.etag;
  if (!headers.range?.startsWith('bytes=') || !unchanged) return 'all';
  const ranges = parseRange(file.size, headers.range, { combine: true });
  if (ranges === PAST_THE_END) return 'none';
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : 'all';
}

export function sendRange(request: FastifyRequest, reply: FastifyReply, file: RangedFile): FastifyReply {
  reply.headers({ etag: file.etag, 'accept-ranges': 'bytes', 'cache-control': CACHE_BUT_ASK });
  if (hasCopy(request, file.etag)) return reply.code(304).send();

  const range = askedRange(request, file);
  if (range === 'none') return reply.code(416).header('content-range', `bytes */${file.size}`).send();

  const { start, end } = range === 'all' ? { start: 0, end: file.size - 1 } : range;
  if (range !== 'all') reply.code(206).header('content-range', `bytes ${start}-${end}/${file.size}`);
  const bytes = request.method === 'HEAD' ? [] : file.read(start, end + 1);
  return reply
    .type(file.type)
    .header('content-length', end - start + 1)
    .send(Readable.from(bytes, { objectMode: false }));
}
