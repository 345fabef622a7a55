import { isWebPage, SNIFF_BYTES } from '@coach/core/downloads/web-page';
import { md5 as md5Of } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';
import { BadDownloadError, StorageFullError, type MediaFiles } from '@/services/media';
import { AS_VIDEO, blobStitcher } from './stitched-blob';

/** Only a film is kept as a Blob: it is too big for memory, but Safari stores no Blob in a private window. */
type Contents = ArrayBuffer | Blob;

const NOT_FOUND = 404;

async function isSound(contents: Contents | undefined, md5: string | undefined): Promise<boolean> {
  if (md5) return contents instanceof ArrayBuffer && bytesToHex(md5Of(new Uint8Array(contents))) === md5;
  const start = await new Blob([contents ?? '']).slice(0, SNIFF_BYTES).arrayBuffer();
  return start.byteLength > 0 && !isWebPage(new Uint8Array(start));
}

export function mediaFiles(): MediaFiles {
  const store = createStore('coach-media', 'files');
  const uris = new Map<string, string>();

  async function read<T extends Contents>(path: string): Promise<T> {
    const contents = await get<T>(path, store);
    if (!contents) throw new Error('The file is not on this device');
    return contents;
  }

  async function write(path: string, contents: Contents | string): Promise<void> {
    await set(path, contents, store).catch((cause: unknown) => {
      throw new StorageFullError('The browser would not keep the file', { cause });
    });
  }

  function forget(path: string): void {
    URL.revokeObjectURL(uris.get(path) ?? '');
    uris.delete(path);
  }

  return {
    open: () => keys<string>(store),

    async download({ url, path, md5 }, signal) {
      // The browser's own cache would keep a second copy, which "Delete all my data" could not reach.
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (response.status === NOT_FOUND) throw new BadDownloadError();
      if (!response.ok) throw new Error(`A download came with status ${response.status}`);
      const contents = await response.arrayBuffer();
      if (!(await isSound(contents, md5))) throw new BadDownloadError();
      await write(path, contents);
    },

    async uriOf(path) {
      const known = uris.get(path);
      if (known) return known;
      const contents = await read(path);
      const uri =
        uris.get(path) ?? URL.createObjectURL(contents instanceof Blob ? contents : new Blob([contents]));
      uris.set(path, uri);
      return uri;
    },

    readText: async (path) => (await get<string>(path, store)) ?? null,
    write: (path, contents) => write(path, typeof contents === 'string' ? contents : new Blob([contents])),
    join: async (parts, path) => write(path, new Blob(await Promise.all(parts.map(read)), AS_VIDEO)),

    ...blobStitcher(async (path) => new Uint8Array(await read<ArrayBuffer>(path))),

    isIntact: async ({ path, md5 }) => isSound(await get<Contents>(path, store), md5),

    remove(paths) {
      paths.forEach(forget);
      return delMany(paths, store);
    },

    clear() {
      [...uris.keys()].forEach(forget);
      return clear(store);
    },
  };
}
