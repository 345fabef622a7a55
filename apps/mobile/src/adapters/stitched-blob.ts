import { remembered } from '@coach/core/remembered';

type Part = Uint8Array<ArrayBuffer>;

const TILE_BYTES = 200_000;

/**
 * Lays parts end to end. A Blob copies the bytes that it is given but only points at another Blob, and each
 * pointer costs a message between the browser's processes. So a few repeats of a loop are copied once, as a
 * tile, and the tile is pointed at wherever the loop runs for that long.
 */
export function stitchedBlob(parts: Part[], options: BlobPropertyBag): Blob {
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
  return new Blob([...pieces, ...run], options);
}
