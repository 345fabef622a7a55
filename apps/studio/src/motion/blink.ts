import type { Schedule } from './keys';

/** How closed the eyes are on each frame of a blink. */
const BLINK = [0.5, 1, 0.9, 0.5, 0.2];
const FIRST_FRAME = 6;
const USUAL_GAP = 120;

/** A loop holds a whole number of blinks, and a short one none, or she would flutter. */
export function blinkAt({ frameCount, loopStart }: Schedule, frame: number): number {
  const length = frameCount - loopStart;
  const blinks = Math.round((length - 1) / USUAL_GAP);
  if (blinks === 0) return 0;
  return BLINK[((frame - loopStart) % Math.ceil(length / blinks)) - FIRST_FRAME] ?? 0;
}
