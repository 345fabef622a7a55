/** Yoga poses along the length of the mat: her left foot leads and her chest opens to the camera. */
import type { Foot, Hand, Move, Pose } from '../../motion/types';
import { ON_HIPS } from './hands';

export const ALONG_THE_MAT: Pick<Move, 'camera' | 'mat'> = { camera: { yaw: 8, pitch: 8 }, mat: 'sideways' };

export const LEVEL_ARM: Hand = { aim: [1, 0, 0.04], bend: 5, elbow: 'back', palm: 'down', curl: 0.04 };
export const SKYWARD_ARM: Hand = { aim: [0, 1, 0.05], bend: 5, elbow: 'back', palm: 'front', curl: 0.04 };

/** The pelvis tipped over the leading leg. Hips never open fully to the side, so the spine turns the rest. */
export function tippedOver(pitch: number, sideBend = 0): Pose {
  return {
    pelvis: { yaw: 90, pitch, twist: -60 },
    spine: { twist: -26, side: -sideBend, bend: -sideBend / 4 },
  };
}

export const leadingFoot = (stride: number, straight = false): Foot => ({
  at: [stride / 2 + 0.12, 0, 0],
  turn: 90,
  straight,
});

/** Both legs long, with `stride` between her ankles. */
export function wideStance(stride: number): Pose {
  return {
    ...tippedOver(0),
    at: [-0.02, 0.8, 0],
    footL: leadingFoot(stride, true),
    footR: { at: [stride / 2 - 0.05, 0, 0.11], turn: -30, straight: true },
    hands: ON_HIPS,
  };
}
