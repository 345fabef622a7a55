/** A long arm sweeping up through the side. The palm turns on the way, as it must for the shoulder to clear. */
import { raised } from '../../motion/direction';
import type { Hand } from '../../motion/types';

const LONG = { axes: 'chest', bend: 10, curl: 0.08 } as const;

export const SWEEP = {
  low: { ...LONG, aim: raised(19, 4), elbow: 'back', palm: [-0.5, 0, 1] },
  level: { ...LONG, aim: raised(90, 12), elbow: [0, -0.6, -1], palm: [0, 0.8, 1] },
  high: { ...LONG, aim: raised(171, 7), elbow: [1, 0, -0.1], palm: [-1, 0, 0.1] },
  over: { ...LONG, aim: raised(193, 5), bend: 28, elbow: [1, 0.2, -0.1], palm: [-1, -0.4, 0.1] },
} satisfies Record<string, Hand>;
