import { sizeOf, type Parts } from '@coach/core/stitch/boxes';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { StorageFullError, type PlayableFile } from '@/services/media';

/** Left free, so that her log can still be saved afterwards. */
export const SPARE_BYTES = 10_000_000;

/** Writing is synchronous, so it gives way this often for the screen to draw. */
const SLICE_MS = 12;

const folder = (): Directory => new Directory(Paths.cache, 'workouts');

let filesWritten = 0;

async function write(file: File, parts: Parts): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    let sliceStart = performance.now();
    for (const part of parts) {
      handle.writeBytes(part);
      if (performance.now() - sliceStart < SLICE_MS) continue;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
  } finally {
    handle.close();
  }
}

/** Each cut gets a name of its own, because the player may still be reading the one before. */
export async function writeStitchedFile(parts: Parts): Promise<PlayableFile> {
  if (Paths.availableDiskSpace < sizeOf(parts) + SPARE_BYTES) throw new StorageFullError();
  const file = new File(folder(), `${++filesWritten}.mp4`);
  const release = (): void => {
    if (file.exists) file.delete();
  };
  try {
    await write(file, parts);
  } catch (error) {
    release();
    throw error;
  }
  return { uri: file.uri, release };
}

export function clearStitchedFiles(): void {
  if (folder().exists) folder().delete();
}
