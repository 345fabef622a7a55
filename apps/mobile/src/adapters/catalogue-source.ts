import type { CatalogueSource } from '@/services/media';

const NOT_MODIFIED = 304;

export function catalogueSource(serverUrl: string): CatalogueSource {
  const resolve = (url: string): string =>
    /^https?:\/\//i.test(url) ? url : `${serverUrl}/${url.replace(/^\/+/, '')}`;

  return {
    resolve,
    async fetch(etag, signal) {
      const response = await fetch(resolve('/v1/catalogue'), {
        signal,
        headers: etag ? { 'If-None-Match': etag } : {},
      });
      if (response.status === NOT_MODIFIED) return null;
      if (!response.ok) throw new Error(`The catalogue came with status ${response.status}`);
      return { json: await response.text(), etag: response.headers.get('ETag') };
    },
  };
}
