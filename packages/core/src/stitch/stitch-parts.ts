import { clipPath } from '../catalogue/move';
import { clipsOf } from '../cut/clips';
import type { Timeline } from '../cut/timeline';
import { remembered } from '../remembered';
import { indexClip } from './clip-index';
import { entryFor, stitch } from './stitch';

type Bytes = Uint8Array<ArrayBuffer>;

/**
 * A timeline's MP4, as parts to write one after another. Each clip is read once and never copied, and a
 * part that repeats is the same object each time.
 */
export async function stitchParts(
  timeline: Timeline,
  read: (path: string) => Promise<Bytes>,
): Promise<Bytes[]> {
  const clips = await Promise.all(
    clipsOf(timeline).map(async (clip) => [clip.md5, await read(clipPath(clip))] as const),
  );
  const { header, ranges } = stitch(timeline, new Map(clips.map(([md5, bytes]) => [md5, indexClip(bytes)])));

  const files = new Map(clips);
  const parts = new Map<string, Bytes>();
  const frames = ranges.map(({ clip, start, end }) =>
    remembered(parts, `${clip.md5} ${end}`, () => entryFor(clip, files).subarray(start, end)),
  );
  return [header, ...frames];
}
