/** When she is still, her centre of mass must be over whatever she stands, sits or leans on. */
import type { Vector3 } from 'three';
import { vec, type Vec } from '../math';
import { pointOn, SIDES, type BoneName, type Skeleton } from '../skeleton';
import { atMostMm, type Measure } from './measure';
import { momentsAround, type Moment } from './support';

type Segment = [bone: BoneName, shareOfMass: number, centre: Vec];

const SEGMENTS: Segment[] = [
  ['pelvis', 0.125, [0, 0.03, 0]],
  ['waist', 0.145, [0, 0, 0.01]],
  ['chest', 0.16, [0, 0.08, 0.015]],
  ['head', 0.066, [0, 0.04, 0]],
  ...SIDES.flatMap((side): Segment[] => [
    [`upperArm${side}`, 0.025, [0, -0.15, 0]],
    [`forearm${side}`, 0.02, [0, -0.17, 0]],
    [`thigh${side}`, 0.146, [0, -0.16, 0]],
    [`shin${side}`, 0.048, [0, -0.18, 0]],
    [`foot${side}`, 0.013, [0, -0.05, 0.05]],
  ]),
];

/** Momentum carries her between any footholds that she has within this long. */
const STRIDE_SECONDS = 0.8;
/** If her centre of mass travels further than this in a stride, she is moving rather than balancing. */
const STILL = 0.05;
const MARGIN_MM = 30;
const COMPASS = Array.from({ length: 24 }, (_, i) => [
  Math.cos((i * Math.PI) / 12),
  Math.sin((i * Math.PI) / 12),
]);

const centreOfMass = (skeleton: Skeleton): Vector3 =>
  SEGMENTS.reduce(
    (sum, [bone, share, centre]) => sum.addScaledVector(pointOn(skeleton[bone], centre), share),
    vec(),
  );

/** How far the contacts reach in each direction of the compass: their outline, seen from above. */
const outlineOf = (contacts: Vec[]) =>
  COMPASS.map(([dx, dz]) => contacts.reduce((far, [x, , z]) => Math.max(far, x * dx + z * dz), -Infinity));

function wayOf([dx, dz]: number[]): string {
  if (Math.abs(dx) > Math.abs(dz)) return dx > 0 ? 'to her left' : 'to her right';
  return dz > 0 ? 'forwards' : 'backwards';
}

/** One list of measures for each moment. */
export function balance(moments: Moment[]): Measure[][] {
  const stances = moments.map((moment) => ({
    ...moment,
    centre: centreOfMass(moment.skeleton),
    outline: outlineOf(moment.contacts),
  }));
  return stances.map((stance) => {
    const { centre, contacts } = stance;
    const stride = momentsAround(stances, stance, STRIDE_SECONDS);
    if (!contacts.length || stride.some((other) => other.centre.distanceTo(centre) > STILL)) return [];
    const overhangs = COMPASS.map(
      ([dx, dz], n) => centre.x * dx + centre.z * dz - Math.max(...stride.map(({ outline }) => outline[n])),
    );
    const worst = Math.max(...overhangs);
    return [atMostMm(`she would topple ${wayOf(COMPASS[overhangs.indexOf(worst)])}`, worst, MARGIN_MM)];
  });
}
