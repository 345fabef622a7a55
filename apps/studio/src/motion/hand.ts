import type { Quaternion, Vector3 } from 'three';
import { frame, rotated, rotation, smoothstep, turnToHeight } from '../math';
import { setLocal, SIGN, type Side, type Skeleton } from '../skeleton';

/** Height of the wrist joint when the palm is planted. */
export const WRIST_HEIGHT = 0.019;
const HAND_LENGTH = 0.18;

export const handFrame = (side: Side, fingers: Vector3, palm: Vector3): Quaternion =>
  frame(fingers.clone().negate(), palm.clone().cross(fingers).multiplyScalar(SIGN[side]));

/** Tilts a hand that is leaving or nearing the mat so that its fingertips stay above it. */
export function keepFingersUp(hand: Quaternion, wristY: number): Quaternion {
  const fingers = rotated([0, -HAND_LENGTH, 0], hand);
  const lowest = Math.min(WRIST_HEIGHT - wristY, 0);
  return fingers.y >= lowest ? hand : turnToHeight(fingers, lowest).multiply(hand);
}

export function curlFingers(skeleton: Skeleton, side: Side, curl: number): void {
  const inward = -curl * SIGN[side];
  setLocal(skeleton, `finger1${side}`, rotation(0, 0, 68 * inward));
  setLocal(skeleton, `finger2${side}`, rotation(0, 0, 82 * inward));
  setLocal(skeleton, `finger3${side}`, rotation(0, 0, 50 * inward));
  setLocal(skeleton, `thumb1${side}`, rotation(12 * smoothstep(0, 0.1, curl) * (1 - curl), 62 * inward));
  setLocal(skeleton, `thumb2${side}`, rotation(22 * curl, 0, 35 * inward));
}
