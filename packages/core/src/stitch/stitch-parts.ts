import { clipPath } from '../catalogue/move';
import { clipsOf } from '../cut/clips';
import type { Timeline } from '../cut/timeline';
import { indexClip } from './clip-index';
import { stitch } from './stitch';

type Bytes = Uint8Array<ArrayBuffer>;

/**
 * A timeline's MP4, as parts to write one after another. Each clip is read once and never copied, and a
 * part that repeats is the same object each time.
 */
export async function stitchParts(
  timeline: Timeline,
  read: (path: string) => Promise<Bytes>,
): Promise<Bytes[]> {
  const files = await Promise.all(
    clipsOf(timeline).map(async (clip) => ({ md5: clip.md5, bytes: await read(clipPath(clip)) })),
  );
  const { header, ranges } = stitch(
    timeline,
    new Map(files.map(({ md5, bytes }) => [md5, indexClip(bytes)])),
  );

  const parts = new Map<string, Bytes[]>();
  const frames = ranges.flatMap(({ clip, start, end }) => {
    const key = `${clip.md5}:${end}`;
    const part =
      parts.get(key) ??
      files.filter(({ md5 }) => md5 === clip.md5).map(({ bytes }) => bytes.subarray(start, end));
    parts.set(key, part);
    return part;
  });
  return [header, ...frames];
}
