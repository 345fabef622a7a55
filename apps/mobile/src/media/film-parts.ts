import type { Download } from '@coach/core/downloads/download-order';
import { withDeadline } from '@/services/deadline';
import type { FileRange, MediaServices } from '@/services/media';
import { downloadStore, noteHeld, removeFiles } from './downloads';

const PART_BYTES = 2_000_000;
const PART_DEADLINE_MS = 120_000;

/** The stored parts of a film that is not yet whole. */
export const partsOf = (path: string): string[] =>
  [...downloadStore.getState().held].filter((held) => held.startsWith(`${path}.`));

/** Fetches a film in parts, each kept as it arrives, so that an interrupted download carries on. */
export async function fetchFilm(
  services: MediaServices,
  { url, path }: Download,
  stop: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { mediaServer, mediaFiles } = services;
  const fetchRange = (start: number, end: number): Promise<FileRange> =>
    withDeadline(PART_DEADLINE_MS, stop, (signal) => mediaServer.fetchRange(url, start, end, signal));

  // With the size in their names, parts of a film that its editor has since replaced are not mixed in.
  const { fileSize } = await fetchRange(0, 1);
  const parts = Array.from(
    { length: Math.ceil(fileSize / PART_BYTES) },
    (_, i) => `${path}.${fileSize}.${i}`,
  );

  for (const [i, part] of parts.entries()) {
    onProgress(i / parts.length);
    if (partsOf(path).includes(part)) continue;
    const range = await fetchRange(i * PART_BYTES, Math.min((i + 1) * PART_BYTES, fileSize));
    if (range.fileSize !== fileSize) throw new Error('The film changed while it was downloading');
    await mediaFiles.write(part, range.bytes);
    noteHeld([part]);
  }

  await mediaFiles.join(parts, path);
  noteHeld([path]);
  await removeFiles(services, partsOf(path));
}
