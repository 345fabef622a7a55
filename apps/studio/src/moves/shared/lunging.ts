import type { Pose } from '../../motion/types';
import { foot, type Foothold } from './standing';

export const FRONT_FOOT = foot(0.1, { z: 0.42, turn: 0 });
export const rearFoot = (heel: number): Foothold => foot(0.1, { z: -0.49, heel, turn: 0 });

/** Her left foot leads. At the bottom both knees are square and the front shin is upright. */
export const LUNGE = {
  high: {
    at: [0, 0.8, -0.04],
    pelvis: { pitch: 13 },
    spine: { bend: -9 },
    footL: FRONT_FOOT,
    footR: rearFoot(48),
  },
  halfway: {
    at: [0, 0.67, -0.04],
    pelvis: { pitch: 11 },
    spine: { bend: -6 },
    footL: FRONT_FOOT,
    footR: rearFoot(58),
  },
  low: {
    at: [0, 0.52, -0.04],
    pelvis: { pitch: 8 },
    spine: { bend: -3 },
    footL: FRONT_FOOT,
    footR: rearFoot(75),
  },
} satisfies Record<string, Pose>;
