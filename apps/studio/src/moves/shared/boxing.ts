import type { Hand, Pose } from '../../motion/types';
import { foot } from './standing';

export const GUARD: Hand = { axes: 'chest', upperArm: [0.1, -1, 0.7], forearm: [-0.26, 1, 0.2], curl: 1 };

/** The elbow stops short of locking. */
const PUNCH: Hand = { aim: [-0.1, 0.06, 1], bend: 16, elbow: [0.8, -1, 0], palm: [-0.3, -1, 0], curl: 1 };

const rearFoot = (heel: number, turn: number) => foot(0.2, { z: -0.12, heel, turn });

/** Her hips and shoulders turn behind each punch while her eyes stay on the target. */
export function turned(hips: number, shoulders: number): Pose {
  return {
    pelvis: { pitch: 6, yaw: hips },
    spine: { twist: shoulders - hips },
    head: { turn: -shoulders * 0.85 },
  };
}

/** Her right side leads, so that someone facing her leads with the left. */
export const BOXING = {
  guard: {
    at: [0.01, 0.86, 0],
    ...turned(25, 22),
    footL: rearFoot(12, 35),
    footR: foot(0.1, { z: 0.32, turn: -12 }),
    hands: GUARD,
  },
  jab: { at: [0.005, 0.853, 0.025], ...turned(30, 44), handR: PUNCH },
  cross: { at: [-0.01, 0.853, 0.06], ...turned(-4, -30), footL: rearFoot(40, 8), handL: PUNCH },
} satisfies Record<string, Pose>;
