import type { Pose } from '../../motion/types';
import { foot } from './standing';

/** Tipping forward on her right leg. The other leg stays in line with her back and her hips stay level. */
export const ONE_LEG = {
  tall: {
    at: [-0.05, 0.903, 0.02],
    footL: foot(0.07, { z: -0.04, heel: 42, turn: 0 }),
    footR: foot(0.07, { turn: 3 }),
  },
  tipping: {
    at: [-0.06, 0.895, -0.03],
    pelvis: { pitch: 40 },
    head: { neck: -4 },
    footL: { flex: 8, bend: 20, point: 10 },
  },
  level: {
    at: [-0.06, 0.888, -0.075],
    pelvis: { pitch: 78 },
    head: { neck: -8 },
    footL: { flex: 1, bend: 6, point: 5 },
  },
} satisfies Record<string, Pose>;
