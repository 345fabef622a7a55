/** How a foot meets the mat. */
import { clamp } from '@coach/core/numbers';
import type { Quaternion, Vector3 } from 'three';
import { chain, rotated, rotation, smoothstep, vec, type Vec } from '../math';
import { OFFSET } from '../skeleton';

/** A foot set against the floor; the ball's y is the shoe's clearance. */
export interface Stance {
  ball: Vec;
  heel: number;
  turn: number;
  roll: number;
}

export interface FootPose {
  ankle: Vector3;
  foot: Quaternion;
  toeBend: number;
}

export const BALL_HEIGHT = 0.025;
const MAX_TOE_BEND = 62;

/** Extremes of the shoe relative to the ball joint, used to rest it on the mat at any angle. */
const HEEL: Vec = [0, -0.025, -0.17];
const REAR_HULL: Vec[] = [
  HEEL,
  [0, 0.074, -0.085],
  [0, 0.088, -0.12],
  [0, 0.02, -0.174],
  ...[1, -1].flatMap((side): Vec[] => [
    [0.04 * side, -0.023, -0.005],
    [0.033 * side, -0.023, -0.14],
    [0.033 * side, 0.055, -0.12],
  ]),
];
const TOE_HULL: Vec[] = [
  [0, -0.018, 0.062],
  [0, 0.014, 0.035],
];

export const toesOf = (foot: Quaternion, toeBend: number): Quaternion => chain(foot, rotation(-toeBend));

/** Height of the ball joint when the shoe just touches the mat. */
function ballHeight(foot: Quaternion, toeBend: number): number {
  const toes = toesOf(foot, toeBend);
  return Math.max(
    BALL_HEIGHT,
    ...REAR_HULL.map((point) => -rotated(point, foot).y),
    ...TOE_HULL.map((point) => -rotated(point, toes).y),
  );
}

/** Where the ball is over the mat, with the shoe's clearance as its y. */
export function ballOf({ ankle, foot, toeBend }: FootPose): Vector3 {
  const ball = rotated(OFFSET.toesL, foot).add(ankle);
  return ball.setY(ball.y - ballHeight(foot, toeBend));
}

export function placeFoot({ ball: [x, clearance, z], heel, turn, roll }: Stance): FootPose {
  const toeBend = clamp(heel, 0, MAX_TOE_BEND) * smoothstep(0.06, 0, clearance) * smoothstep(140, 100, heel);
  const foot = rotation(heel, turn, roll);
  const ball = vec(x, 0, z);
  if (heel < 0) ball.add(rotated(HEEL, rotation(0, turn, roll))).sub(rotated(HEEL, foot));
  ball.setY(clearance + ballHeight(foot, toeBend));
  return { foot, toeBend, ankle: ball.sub(rotated(OFFSET.toesL, foot)) };
}

/** Where the "ankles" anchor belongs for feet planted at z with this heel lift. */
export const anklesAbove = (z: number, heel: number): Vec =>
  placeFoot({ ball: [0, 0, z], heel, turn: 0, roll: 0 }).ankle.toArray();
