/** Sitting on the mat. */
import type { Hand, Pose } from '../../motion/types';

/** Thighs that are turned out roll more flesh under her. */
export const OPEN_HIPS_LIFT = 0.012;

const HAND_ON_KNEE: Hand = {
  hold: 'thigh',
  along: 0.95,
  face: [-0.75, 0, 0.65],
  fingers: 'down',
  elbow: [0.3, -0.5, -1],
  curl: 0.15,
};

export const CROSS_LEGGED = {
  at: [0, 0, -0.12],
  rests: ['hips'],
  seat: OPEN_HIPS_LIFT,
  footL: { ankle: [-0.06, 0.2], knee: [1, 0.33, 0.3], point: 40, sickle: 10 },
  footR: { ankle: [-0.03, 0.09], knee: [1, 0.5, 0.3], point: 45, sickle: 15 },
  hands: HAND_ON_KNEE,
} satisfies Pose;

export const LONG_SITTING = {
  at: [0, 0, -0.4],
  rests: ['hips'],
  feet: { flex: 90, spread: -1, bend: 3, point: 0, rests: true },
  hands: { floor: [0.235, -0.41], turn: 8, elbow: [0.3, 0, -1] },
} satisfies Pose;
