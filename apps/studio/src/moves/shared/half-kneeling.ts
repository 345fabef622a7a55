import { KNEE_HEIGHT } from '../../motion/leg';
import type { Pose } from '../../motion/types';

/** For the knees anchor: her left knee is under her hip and her right foot is in front. */
export const HALF_KNEELING = {
  at: [0, KNEE_HEIGHT, -0.2],
  footL: { kneel: [0.085, -0.2] },
  footR: { at: [0.11, 0, 0.47] },
} satisfies Pose;
