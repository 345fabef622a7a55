import type { Move, Pose } from '../../motion/types';

const KEYS = 8;

/** One smooth turn of a circle. `poseAt` is given the cosine and sine of the angle so far. */
export function circling(
  seconds: number,
  poseAt: (cos: number, sin: number) => Pose,
): Pick<Move, 'poses' | 'steps'> {
  const angles = Array.from({ length: KEYS }, (_, n) => (2 * Math.PI * n) / KEYS);
  return {
    poses: Object.fromEntries(
      angles.map((angle, n) => [`eighth${n}`, poseAt(Math.cos(angle), Math.sin(angle))]),
    ),
    steps: angles.map((_, n) => ({ to: `eighth${(n + 1) % KEYS}`, seconds: seconds / KEYS, pass: true })),
  };
}
