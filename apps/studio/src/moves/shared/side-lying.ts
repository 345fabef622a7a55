/** On her left side and facing +x, with her feet towards the front. Her right limbs are on top. */
import type { Foot, Pose } from '../../motion/types';

export const TOP_LEG = { ankle: [-0.02, 0.135, 0.66], knee: [-1, -0.06, 0], point: 15 } satisfies Foot;

/** Knees bent and stacked, head pillowed on her lower arm. */
export const ON_SIDE = {
  at: [-0.1, 0, 0.1],
  rests: ['hips', 'chest'],
  pelvis: { pitch: -88, twist: 90 },
  head: { tilt: -21 },
  footL: { ankle: [0.02, 0.66], knee: [1, -0.06, 0], point: 15 },
  footR: TOP_LEG,
  handL: { upperArm: [0.55, -0.05, -0.83], forearm: [-1, 0, 0.12], palm: 'up', curl: 0.25 },
  handR: { floor: [-0.17, -0.27], turn: -140, elbow: [-0.2, 0.3, 1] },
} satisfies Pose;
