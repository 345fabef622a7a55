/** On her hands and toes, with her head towards the front. */
import type { Foot, Hand, Pose } from '../../motion/types';
import { straightArm } from './floor-hands';

export const TOES_TUCKED = { at: [0.085, 0, -0.74], heel: 78 } satisfies Foot;
export const PLANK_LEG = { ...TOES_TUCKED, straight: true } satisfies Foot;
/** The same toes with the knee lowered. */
export const PLANK_KNEE = { kneel: [0.085, -0.311], heel: 78 } satisfies Foot;

export const UNDER_SHOULDERS = 0.51;

export const PLANK = {
  at: [0, 0.42, 0.085],
  pelvis: { pitch: 74.5 },
  head: { neck: -4 },
  feet: PLANK_LEG,
  hands: straightArm([0.17, UNDER_SHOULDERS]),
} satisfies Pose;

/** Wider than her shoulders, with the elbows angled back like an arrowhead. */
export function pressingHands(z: number): Record<'bent' | 'straight', Hand> {
  const bent = { floor: [0.24, z], turn: 8, elbow: [0.6, 0.1, -1] } satisfies Hand;
  return { bent, straight: { ...bent, straight: true } };
}

/** A downward dog whose hands and toes are where the plank has them. */
export const LONG_DOG = {
  ...PLANK,
  at: [0, 0.72, -0.23],
  pelvis: { pitch: 128 },
  spine: { bend: 4 },
  head: {},
  feet: { ...PLANK_LEG, heel: 24 },
} satisfies Pose;

/** On the way between the plank's toes and her hands, with her hips high to make room for her left knee. */
export const KNEE_PASSING = {
  ...PLANK,
  at: [0, 0.66, -0.08],
  pelvis: { pitch: 92 },
  spine: { bend: 24 },
  footL: { thigh: [0.08, -1, 0.45], bend: 118, point: 35 },
  footR: { ...PLANK_LEG, heel: 58 },
} satisfies Pose;
