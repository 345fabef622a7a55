import type { Timeline } from '@coach/core/cut/timeline';
import { remembered } from '@coach/core/remembered';
import { stitchParts } from '@coach/core/stitch/stitch-parts';
import type { MediaFiles } from '@/services/media';

type Part = Uint8Array<ArrayBuffer>;

export const AS_VIDEO = { type: 'video/mp4' };
const TILE_BYTES = 200_000;

/**
 * Lays parts end to end. A Blob copies the bytes that it is given but only points at another Blob, and each
 * pointer costs a message between the browser's processes. So a few repeats of a loop are copied once, as a
 * tile, and the tile is pointed at wherever the loop runs for that long.
 */
function blobOf(parts: Part[]): Blob {
  const tiles = new Map<Part, Blob>();
  const pieces: BlobPart[] = [];
  let run: Part[] = [];
  for (const part of parts) {
    if (part !== run[0]) pieces.push(...run.splice(0));
    run.push(part);
    if (run.length * part.length < TILE_BYTES) continue;
    pieces.push(remembered(tiles, part, () => new Blob(run)));
    run = [];
  }
  return new Blob([...pieces, ...run], AS_VIDEO);
}

/** Equal for two timelines that make the same file. */
function recipeOf({ segments }: Timeline): string {
  return segments.flatMap(({ shots }) => shots.map(({ clip, frames }) => `${clip.md5} ${frames}`)).join();
}

export function blobStitcher(
  read: (path: string) => Promise<Part>,
): Pick<MediaFiles, 'stitch' | 'stitchAhead'> {
  const build = (timeline: Timeline): Promise<Blob> => stitchParts(timeline, read).then(blobOf);
  let ahead: { recipe: string; blob: Promise<Blob | null> } | null = null;

  return {
    stitchAhead(timeline) {
      const recipe = recipeOf(timeline);
      // A failure is left for `stitch` to meet again, when there is someone to tell.
      if (recipe !== ahead?.recipe) ahead = { recipe, blob: build(timeline).catch(() => null) };
    },

    async stitch(timeline) {
      const ready = ahead?.recipe === recipeOf(timeline) ? ahead.blob : null;
      // It serves once, so that Retry reads the clips afresh.
      ahead = null;
      const uri = URL.createObjectURL((await ready) ?? (await build(timeline)));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
