import { mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { encodePictures } from '../clips/ffmpeg';

export interface Tile {
  label: string;
  rgb: Uint8Array;
}

function caption({ label }: Tile, index: number): string {
  const text = label.replace(/[^\w .-]/g, ' ');
  return `drawtext=text='${text}':x=4:y=4:fontsize=14:enable='eq(n,${index})'`;
}

/** Saves labelled square pictures as one image, row by row. */
export async function saveTiles(path: string, tiles: Tile[], side: number, columns: number): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  const grid = `tile=${columns}x${Math.ceil(tiles.length / columns)}:padding=2:color=white`;
  const filters = [...tiles.map(caption), grid].join(',');
  const pictures = tiles.map((tile) => tile.rgb);
  await encodePictures(pictures, side, ['-vf', filters, '-frames:v', '1', resolve(path)]);
  console.log(`Wrote ${path}`);
}
