/** Poses for the knees anchor, with which her hips stay over her knees whatever her spine does. */
import { KNEE_HEIGHT } from '../../motion/leg';
import type { Pose } from '../../motion/types';
import { straightArm } from './floor-hands';

/** Knees under hips, hands under shoulders and a level back. */
export const ALL_FOURS = {
  at: [0, KNEE_HEIGHT, -0.12],
  pelvis: { pitch: 80 },
  feet: { kneel: [0.09, -0.12] },
  hands: straightArm([0.17, 0.34]),
} satisfies Pose;

/** A knee just clear of the mat, ready to swing. */
export const KNEE_LIFTING = {
  at: [0, KNEE_HEIGHT + 0.005, -0.12],
  pelvis: { pitch: 80, twist: 3.4 },
  spine: { twist: -3.4 },
  footL: { thigh: [0.012, -1, -0.01], bend: 98, point: 55 },
} satisfies Pose;
