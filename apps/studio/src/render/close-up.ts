/** A shot from the hips up, for small movements of the neck, shoulders and wrists. */
import { smoothstep } from '../math';
import { PALETTE } from '../model/palette';
import type { Size } from './camera';
import { toByte } from './tone';

const LOWEST_IN_SHOT = 0.72;
/** The share of the picture's height over which she fades out. */
const FADE = 0.13;
const STAGE = PALETTE.studio.map(toByte);

/** The points that a close-up must keep in view. */
export const aboveTheThighs = (points: Float32Array): Float32Array =>
  points.filter((_, i) => points[i - (i % 3) + 1] > LOWEST_IN_SHOT);

/** Melts her legs into the stage, so that the picture's edge still matches the page round the video. */
export function fadeOutBelow(picture: Uint8Array, { width, height }: Size): Uint8Array {
  const firstRow = Math.floor(height * (1 - FADE));
  for (let row = firstRow; row < height; row++) {
    const amount = smoothstep(firstRow, height * 0.985, row);
    for (let i = row * width * 3; i < (row + 1) * width * 3; i++)
      picture[i] = Math.round(picture[i] + (STAGE[i % 3] - picture[i]) * amount);
  }
  return picture;
}
