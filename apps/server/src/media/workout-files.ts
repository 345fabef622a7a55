import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Catalogue } from '@coach/core/catalogue/catalogue';
import { clipPath } from '@coach/core/catalogue/move';
import type { Workout } from '@coach/core/catalogue/video';
import { clipsOf } from '@coach/core/cut/clips';
import { cut } from '@coach/core/cut/cut';
import { STANDARD_FIT } from '@coach/core/profile/fit';
import { indexClip, type ClipIndex } from '@coach/core/stitch/clip-index';
import { sliceStitched, stitch } from '@coach/core/stitch/stitch';
import { LRUCache } from 'lru-cache';
import type { RangedFile } from './send-range';

/** Room for every clip of the library. */
const CLIP_CACHE_BYTES = 64 * 1024 * 1024;
/** A header is about half a megabyte for an hour. */
const HEADERS_KEPT = 64;

type WorkoutFiles = (workout: Workout, catalogue: Catalogue) => Promise<RangedFile>;

/** A workout's standard cut as an MP4 that is never stored: every stream reads the same clips in memory. */
export function workoutFiles(mediaDir: string): WorkoutFiles {
  const clips = new LRUCache<string, Buffer>({
    maxSize: CLIP_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (path) => readFile(join(mediaDir, path)),
  });

  async function stitchWorkout(workout: Workout, catalogue: Catalogue): Promise<RangedFile> {
    const timeline = cut(workout, catalogue, { fit: STANDARD_FIT });
    const indexes = new Map<string, ClipIndex>();
    for (const clip of clipsOf(timeline)) {
      indexes.set(clip.md5, indexClip(await clips.forceFetch(clipPath(clip))));
    }
    const stitched = stitch(timeline, indexes);

    const hash = createHash('sha256').update(stitched.header);
    for (const { clip } of stitched.ranges) hash.update(clip.md5);

    return {
      type: 'video/mp4',
      size: stitched.size,
      etag: `"${hash.digest('base64url')}"`,
      async *read(from, to) {
        const { header, ranges } = sliceStitched(stitched, from, to);
        yield header;
        for (const { clip, start, end } of ranges) {
          yield (await clips.forceFetch(clipPath(clip))).subarray(start, end);
        }
      },
    };
  }

  // Keyed by the record itself, so a new edition of the catalogue is stitched afresh.
  const files = new LRUCache<Workout, RangedFile, Catalogue>({
    max: HEADERS_KEPT,
    ignoreFetchAbort: true,
    fetchMethod: (workout, _stale, { context }) => stitchWorkout(workout, context),
  });
  return (workout, catalogue) => files.forceFetch(workout, { context: catalogue });
}
