import type { MediaServer } from '@/services/media';
import { bodyUntil } from './response-body';

const PARTIAL_CONTENT = 206;
const NOT_MODIFIED = 304;

export function mediaServer(serverUrl: string): MediaServer {
  const resolve = (url: string): string =>
    /^https?:\/\//i.test(url) ? url : `${serverUrl}/${url.replace(/^\/+/, '')}`;

  return {
    resolve,

    async fetchCatalogue(etag, signal) {
      const response = await fetch(resolve('/v1/catalogue'), {
        signal,
        headers: etag ? { 'If-None-Match': etag } : {},
      });
      if (response.status === NOT_MODIFIED) return null;
      if (!response.ok) throw new Error(`The catalogue came with status ${response.status}`);
      return { json: await bodyUntil(signal, response.text()), etag: response.headers.get('ETag') };
    },

    async fetchRange(url, start, end, signal) {
      const response = await fetch(resolve(url), { signal, headers: { Range: `bytes=${start}-${end - 1}` } });
      if (response.status !== PARTIAL_CONTENT) throw new Error(`A range came with status ${response.status}`);
      const bytes = new Uint8Array(await bodyUntil(signal, response.arrayBuffer()));
      const fileSize = Number(response.headers.get('Content-Range')?.split('/')[1]);
      if (bytes.length !== end - start || !(fileSize >= end)) throw new Error('A range came incomplete');
      return { bytes, fileSize };
    },
  };
}
