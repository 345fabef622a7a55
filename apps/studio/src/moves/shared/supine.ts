/** Lying on her back, with her feet towards the front. */
import type { Foot, Hand, Pose } from '../../motion/types';

const ARMS_BY_SIDES: Hand = {
  aim: [0.22, 0, 1],
  rests: true,
  elbow: [1, -0.2, 0],
  palm: 'down',
  curl: 0.05,
};
const ARMS_TO_CEILING: Hand = { aim: [0.02, 1, 0.03], elbow: [0.4, 0, 1], palm: 'in', curl: 0.08 };
export const armsPastEars = (lift: number): Hand => ({
  aim: [0.08, lift, -1],
  elbow: [0.6, 1, 0],
  palm: 'in',
  curl: 0.08,
});

export const FOOT_FLAT = { at: [0.11, 0, 0.58], knee: 'up' } satisfies Foot;

export const ON_BACK = {
  at: [0, 0, 0],
  rests: ['hips', 'chest', 'head'],
  pelvis: { pitch: -96 },
  spine: { bend: 6 },
  head: { chin: 7 },
  feet: FOOT_FLAT,
  hands: ARMS_BY_SIDES,
} satisfies Pose;

/** Knees over hips and hands over shoulders. */
export const LIMBS_UP = {
  ...ON_BACK,
  feet: { thigh: [0.03, 1, 0], bend: 90, point: 10 },
  hands: ARMS_TO_CEILING,
} satisfies Pose;

/** For the shoulders anchor, round which a bridge pivots. */
export const BRIDGE_DOWN = {
  ...ON_BACK,
  at: [0, 0, -0.45],
  shoulders: { forward: -6 },
  hands: { floor: [0.26, 0.125], turn: 6, elbow: 'out' },
} satisfies Pose;

export const BRIDGE_UP = {
  rests: ['chest', 'head'],
  pelvis: { pitch: -118 },
  spine: { bend: 3 },
  head: { chin: 3 },
} satisfies Pose;

/** Two hands clasped behind one thigh: the hand on its own side, and the one that reaches across. */
export const BEHIND_THIGH = {
  near: {
    hold: 'thigh',
    along: 0.68,
    face: [0.85, 0, -0.5],
    fingers: [-0.5, -0.2, -0.85],
    elbow: [1, -0.6, 0.2],
    curl: 0.35,
  },
  across: {
    hold: 'otherThigh',
    along: 0.68,
    face: [-0.85, 0, -0.5],
    fingers: [0.5, -0.2, -0.85],
    elbow: [1, -0.3, 0.2],
    curl: 0.35,
  },
} satisfies Record<string, Hand>;
