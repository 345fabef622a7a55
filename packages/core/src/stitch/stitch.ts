import type { Clip } from '../catalogue/move';
import { clipsOf } from '../cut/clips';
import type { Timeline } from '../cut/timeline';
import { sumOf } from '../numbers';
import type { ClipIndex } from './clip-index';
import { writeHeader, type Chunk } from './header';

/** The bytes of a clip's file from `start` up to, but not including, `end`. */
interface ClipRange {
  clip: Clip;
  start: number;
  end: number;
}

/** The recipe for an MP4: the header, then each range in turn, `size` bytes in all. */
export interface Stitched {
  header: Uint8Array<ArrayBuffer>;
  ranges: ClipRange[];
  size: number;
}

export function entryFor<T>(clip: Clip, byMd5: ReadonlyMap<string, T>): T {
  const entry = byMd5.get(clip.md5);
  if (!entry) throw new Error(`Clip ${clip.md5} is missing`);
  return entry;
}

function recipe(header: Stitched['header'], ranges: ClipRange[]): Stitched {
  return { header, ranges, size: header.length + sumOf(ranges, ({ start, end }) => end - start) };
}

/** One track has one set of decoder settings: frames encoded with another would play as garbage. */
function sharedDescription([first, ...others]: ClipIndex[]): Uint8Array {
  if (!first) throw new Error('There is nothing to stitch');
  const isAlike = ({ description }: ClipIndex): boolean =>
    description.length === first.description.length &&
    description.every((byte, i) => byte === first.description[i]);
  if (!others.every(isAlike)) throw new Error('The clips were not encoded alike');
  return first.description;
}

/** Joins a timeline's clips without re-encoding. `indexes` holds each of them by its MD5. */
export function stitch(timeline: Timeline, indexes: ReadonlyMap<string, ClipIndex>): Stitched {
  const indexOf = (clip: Clip): ClipIndex => entryFor(clip, indexes);
  const ranges: ClipRange[] = [];
  const chunks: Chunk[] = [];
  for (const { clip, frames } of timeline.segments.flatMap((segment) => segment.shots)) {
    const { frameOffsets, frameSizes } = indexOf(clip);
    const [start, end] = [frameOffsets[0], frameOffsets[frames]];
    if (start === undefined || end === undefined || end === start) {
      throw new Error(`Clip ${clip.md5} cannot give ${frames} frames`);
    }
    ranges.push({ clip, start, end });
    chunks.push({ frames, bytes: end - start, frameSizes: frameSizes.subarray(0, frames * 4) });
  }
  return recipe(writeHeader(sharedDescription(clipsOf(timeline).map(indexOf)), chunks), ranges);
}

/** The recipe for the file's bytes from `start` up to, but not including, `end`. */
export function sliceStitched({ header, ranges }: Stitched, start: number, end: number): Stitched {
  const within: ClipRange[] = [];
  let offset = header.length;
  for (const range of ranges) {
    const length = range.end - range.start;
    const from = Math.max(start - offset, 0);
    const to = Math.min(end - offset, length);
    if (from < to) within.push({ clip: range.clip, start: range.start + from, end: range.start + to });
    offset += length;
  }
  return recipe(header.subarray(start, end), within);
}
