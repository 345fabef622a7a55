/** Views, footholds and trunk shapes that standing moves share. */
import { curve, DEG, type Vec } from '../../math';
import type { Move, Pose } from '../../motion/types';

type View = Pick<Move, 'camera' | 'mat'>;

export const FROM_THE_FRONT: View = { camera: { yaw: 14, pitch: 8 }, mat: 'sideways' };
export const FROM_THE_CORNER: View = { camera: { yaw: 48, pitch: 8 } };
export const FROM_THE_SIDE: View = { camera: { yaw: 68, pitch: 8 } };

export interface Foothold {
  at: Vec;
  heel: number;
  turn: number;
}

/** The balls of her feet are this far forward when she stands in the middle of the mat. */
const UNDER_HER = 0.11;

export function foot(out: number, { z = UNDER_HER, heel = 0, turn = 6, lift = 0 } = {}): Foothold {
  return { at: [out, lift, z], heel, turn };
}

/** Soft knees: a locked knee lurches forward on the first frame. */
export const STANDING = { at: [0, 0.905, 0.02], feet: foot(0.11) } satisfies Pose;
export const SQUAT_STANCE = foot(0.21, { turn: 18 });

const DEPTHS = [0, 0.42, 1];
const squatHips = curve(DEPTHS, [0.02, -0.15, -0.22]);
const squatLean = curve(DEPTHS, [0, 28, 37]);

/** From 0, standing, to 1, thighs level. The hips lead, and the trunk leans to keep her over her feet. */
export function squatting(depth: number): Pose {
  const pitch = squatLean(depth);
  return {
    at: [0, 0.905 - 0.44 * depth, squatHips(depth)],
    pelvis: { pitch },
    head: { neck: -0.28 * pitch, chin: -0.28 * pitch },
  };
}

/** Tipped forward at the hips with a long back and upright shins. */
export function hinged(pitch: number): Pose & { at: Vec } {
  const lean = Math.sin(pitch * DEG);
  return {
    at: [0, 0.905 - 0.035 * lean ** 2, 0.02 - 0.2 * lean],
    pelvis: { pitch },
    head: { neck: -8 * lean },
  };
}

/** Her left knee raised and her weight over the other foot. A quick step needs less `shift` than a slow one. */
export function kneeLifted(flex: number, shift = 0.04): Pose {
  return {
    at: [-shift, 0.908, 0.015],
    pelvis: { pitch: -flex / 20, roll: 1.5 },
    spine: { bend: flex / 16, side: -1.5 },
    footL: { flex, bend: 72 + 0.4 * flex, point: 15 },
  };
}
