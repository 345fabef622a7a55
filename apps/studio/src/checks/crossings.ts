/** Limbs and hand-held props, taken as capsules, must not pass through one another. */
import { Line3 } from 'three';
import { vec, type Vec } from '../math';
import { bandPoints } from '../model/band-route';
import { DUMBBELL_HEAD, dumbbellPlaces } from '../model/dumbbell';
import type { Kit } from '../model/kit';
import { pointOn, SIDES, SIGN, type Bone, type Skeleton } from '../skeleton';
import { atMostMm, type Measure } from './measure';

interface Capsule {
  name: string;
  line: Line3;
  radius: number;
}

/** Limbs that press together flatten by about this much. */
const PRESS_MM = 25;
/** Shorter spans of the band lie against her on purpose. */
const FREE_SPAN = 0.15;

/** Pairs that are joined, or that fold flat against each other. */
const NEIGHBOURS = new Set([
  'trunk head',
  ...SIDES.flatMap((s) => [
    `trunk thigh${s}`,
    `trunk upperArm${s}`,
    `upperArm${s} forearm${s}`,
    `forearm${s} hand${s}`,
    `thigh${s} shin${s}`,
    `shin${s} foot${s}`,
    `hand${s} dumbbell`,
    `foot${s} band`,
  ]),
]);

const capsule = (name: string, bone: Bone, from: Vec, to: Vec, radius: number): Capsule => ({
  name,
  line: new Line3(pointOn(bone, from), pointOn(bone, to)),
  radius,
});

function bodyCapsules(skeleton: Skeleton): Capsule[] {
  const trunk = SIDES.flatMap((side) => {
    const x = 0.045 * SIGN[side];
    return [
      capsule('trunk', skeleton.pelvis, [x, 0.02, 0], [x, 0.16, 0.005], 0.072),
      capsule('trunk', skeleton.chest, [x, -0.08, 0.02], [x, 0.1, 0.01], 0.075),
    ];
  });
  const limbs = SIDES.flatMap((side) => {
    const limb = (
      name: 'upperArm' | 'forearm' | 'hand' | 'thigh' | 'shin',
      from: number,
      to: number,
      radius: number,
    ) => capsule(`${name}${side}`, skeleton[`${name}${side}`], [0, -from, 0], [0, -to, 0], radius);
    return [
      limb('upperArm', 0.08, 0.28, 0.032),
      limb('forearm', 0, 0.245, 0.023),
      limb('hand', 0.02, 0.08, 0.016),
      limb('thigh', 0.12, 0.24, 0.062),
      limb('thigh', 0.24, 0.41, 0.048),
      limb('shin', 0.02, 0.38, 0.033),
      capsule(`foot${side}`, skeleton[`foot${side}`], [0, -0.05, -0.01], [0, -0.06, 0.14], 0.028),
    ];
  });
  return [...trunk, capsule('head', skeleton.head, [0, 0.01, 0.02], [0, 0.07, 0], 0.068), ...limbs];
}

function propCapsules(kit: Kit, skeleton: Skeleton): Capsule[] {
  const { offset, radius } = DUMBBELL_HEAD;
  const dumbbells = dumbbellPlaces(kit).map((place) => place(skeleton));
  const heads = dumbbells.flatMap((place) =>
    [-offset, offset].map((z) => capsule('dumbbell', place, [0, 0, z * 0.9], [0, 0, z], radius)),
  );
  const points = kit.band ? bandPoints(kit.band, skeleton) : [];
  const spans = points.slice(1).map((point, n) => new Line3(points[n].position, point.position));
  const band = spans
    .filter((line) => line.distance() > FREE_SPAN)
    .map((line) => ({ name: 'band', line, radius: 0 }));
  return [...heads, ...band];
}

const mayOverlap = (a: string, b: string) => (a === b && a !== 'dumbbell') || NEIGHBOURS.has(`${a} ${b}`);

export function crossings(kit: Kit, skeleton: Skeleton): Measure[] {
  const capsules = [...bodyCapsules(skeleton), ...propCapsules(kit, skeleton)];
  const [onA, onB] = [vec(), vec()];
  const measures: Measure[] = [];
  capsules.forEach((a, n) => {
    for (const b of capsules.slice(n + 1)) {
      const overlap = a.radius + b.radius - Math.sqrt(a.line.distanceSqToLine3(b.line, onA, onB));
      if (overlap > 0 && !mayOverlap(a.name, b.name))
        measures.push(atMostMm(`${b.name} passes through ${a.name}`, overlap, PRESS_MM));
    }
  });
  return measures;
}
