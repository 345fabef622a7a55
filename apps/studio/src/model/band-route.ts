/** The points on her body that a resistance band is pulled taut between. */
import type { Vector3 } from 'three';
import { DEG, rotated, type Vec } from '../math';
import { pointOn, SIGN, type Bone, type Side, type Skeleton } from '../skeleton';
import { gripOf } from './hand';
import type { BandRoute } from './kit';

export interface BandPoint {
  position: Vector3;
  /** The direction of the band's width. */
  across: Vector3;
  /** Bunched up in a fist. */
  gathered?: boolean;
}

const over = (bone: Bone, across: Vec, points: Vec[]): BandPoint[] =>
  points.map((point) => ({ position: pointOn(bone, point), across: rotated(across, bone.rotation) }));

/** Carries a path on the left side on to the right. */
const reflected = (points: Vec[]): Vec[] => points.map(([x, y, z]): Vec => [-x, y, z]).reverse();

const ROUND_THE_RIBS: Vec[] = [
  [0.139, 0.04, -0.005],
  [0.128, 0.04, -0.038],
  [0.1, 0.04, -0.067],
  [0.062, 0.04, -0.086],
  [0.02, 0.04, -0.094],
];
const ROUND_THE_SOLE: Vec[] = [
  [0.046, -0.06, 0.075],
  [0.043, -0.08, 0.075],
  [0.03, -0.086, 0.075],
];

function roundThigh(skeleton: Skeleton, side: Side): BandPoint[] {
  const outside = [-90, -60, -30, 0, 30, 60, 90].map((angle): Vec => [
    0.067 * Math.cos(angle * DEG) * SIGN[side],
    -0.31,
    0.004 + 0.068 * Math.sin(angle * DEG) * SIGN[side],
  ]);
  return over(skeleton[`thigh${side}`], [0, 1, 0], outside);
}

function betweenHands(skeleton: Skeleton, middle: BandPoint[]): BandPoint[] {
  const across = middle[0]?.across ?? rotated([0, 1, 0], skeleton.chest.rotation);
  const end = (side: Side): BandPoint => ({
    position: gripOf(skeleton, side).position,
    across,
    gathered: true,
  });
  return [end('L'), ...middle, end('R')];
}

export function bandPoints(route: BandRoute, skeleton: Skeleton): BandPoint[] {
  const underfoot = (left: Bone, right: Bone) => [
    ...over(left, [0, 0, 1], ROUND_THE_SOLE),
    ...over(right, [0, 0, 1], reflected(ROUND_THE_SOLE)),
  ];
  switch (route) {
    case 'hands':
      return betweenHands(skeleton, []);
    case 'back':
      return betweenHands(
        skeleton,
        over(skeleton.chest, [0, 1, 0], [...ROUND_THE_RIBS, ...reflected(ROUND_THE_RIBS)]),
      );
    case 'feet':
      return betweenHands(skeleton, underfoot(skeleton.footL, skeleton.footR));
    case 'footL':
      return betweenHands(skeleton, underfoot(skeleton.footL, skeleton.footL));
    case 'thighs': {
      const left = roundThigh(skeleton, 'L');
      return [...left, ...roundThigh(skeleton, 'R'), left[0]];
    }
  }
}
