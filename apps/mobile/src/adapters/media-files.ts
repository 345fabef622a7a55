import { isWebPage, SNIFF_BYTES } from '@coach/core/downloads/web-page';
import { stitchParts } from '@coach/core/stitch/stitch-parts';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { BadDownloadError, StorageFullError, type MediaFiles } from '@/services/media';
import { createOutsideBackups } from './backup-exclusion';
import { clearStitchedFiles, SPARE_BYTES, writeStitchedFile } from './stitched-file';

const PARTIAL = '.part';

// iOS moves the app's folders at each update, so no absolute address is ever stored.
const root = (): Directory => new Directory(Paths.document, 'media');
const fileAt = (path: string): File => new File(root(), path);

/** `list()` would build a native object for each of hundreds of files, while the splash screen waits. */
function pathsIn(folder: Directory): string[] {
  const { name } = folder;
  return (folder.info().files ?? []).map((file) => `${name}/${file}`);
}

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Fills a file under another name first: a killed app must not leave half of one at `path`. */
async function writeWhole(path: string, fill: (partial: File) => Promise<void> | void): Promise<void> {
  if (!root().exists) createOutsideBackups(root());
  const partial = fileAt(path + PARTIAL);
  partial.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await fill(partial);
    partial.moveSync(fileAt(path), { overwrite: true });
  } catch (error) {
    const isFull = Paths.availableDiskSpace < SPARE_BYTES;
    discard(partial);
    throw isFull ? new StorageFullError() : error;
  }
}

function isSound(file: File, md5: string | undefined): boolean {
  if (!file.exists || file.size === 0) return false;
  if (md5) return file.md5 === md5;
  const handle = file.open(FileMode.ReadOnly);
  try {
    return !isWebPage(handle.readBytes(Math.min(file.size, SNIFF_BYTES)));
  } finally {
    handle.close();
  }
}

/** Both platforms give the HTTP status only in the words of their error. */
const isNotFound = (error: unknown): boolean => error instanceof Error && /status:? 404/.test(error.message);

/* eslint-disable @typescript-eslint/require-await -- `async` turns the library's synchronous errors into rejections. */

export function mediaFiles(): MediaFiles {
  return {
    async open() {
      clearStitchedFiles();
      const folders = root().exists ? root().list() : [];
      const paths = folders.filter((folder) => folder instanceof Directory).flatMap(pathsIn);
      for (const path of paths) if (path.endsWith(PARTIAL)) discard(fileAt(path));
      return paths.filter((path) => !path.endsWith(PARTIAL));
    },

    download: ({ url, path, md5 }, signal) =>
      writeWhole(path, async (partial) => {
        await File.downloadFileAsync(url, partial, { idempotent: true, signal }).catch((error: unknown) => {
          throw isNotFound(error) ? new BadDownloadError() : error;
        });
        if (!isSound(partial, md5)) throw new BadDownloadError();
      }),

    uriOf: async (path) => fileAt(path).uri,
    readText: async (path) => (fileAt(path).exists ? fileAt(path).text() : null),
    write: (path, contents) => writeWhole(path, (partial) => partial.write(contents)),

    join: (parts, path) =>
      writeWhole(path, async (partial) => {
        partial.create({ overwrite: true });
        for (const part of parts) partial.write(await fileAt(part).bytes(), { append: true });
      }),

    async stitch(timeline) {
      return writeStitchedFile(await stitchParts(timeline, (path) => fileAt(path).bytes()));
    },

    isIntact: async ({ path, md5 }) => isSound(fileAt(path), md5),
    remove: async (paths) => paths.map(fileAt).forEach(discard),

    async clear() {
      discard(root());
      clearStitchedFiles();
    },
  };
}
