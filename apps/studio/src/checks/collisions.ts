/** Her hands often rest on her, which takes a finer test than capsules can give. */
import { body } from '../model/body';
import { localTo, pointOn, REST, SIDES, type BoneName, type Skeleton } from '../skeleton';
import { atMostMm, type Measure } from './measure';

/** Solid stretches of the body: a bone, and the range of its own y axis that moves rigidly with it. */
const SOLIDS: [BoneName, number, number][] = [
  ['head', -0.05, 0.2],
  ['chest', -0.1, 0.15],
  ['pelvis', 0, 0.2],
  ['thighL', -0.42, 0],
  ['thighR', -0.42, 0],
];
const PROBES = [
  ['forearm', 0.03],
  ['hand', 0.018],
  ['finger3', 0.007],
] as const;

/** Carries elbows, wrists and fingertips back into the rest pose and asks the body's field how deep they are. */
export function collisions(skeleton: Skeleton): Measure[] {
  return SIDES.flatMap((side) =>
    PROBES.flatMap(([probe, radius]) =>
      SOLIDS.flatMap(([solid, low, high]) => {
        const local = localTo(skeleton[solid], skeleton[`${probe}${side}`].position);
        if (local.y < low || local.y > high || Math.abs(local.x) > (solid.startsWith('thigh') ? 0.1 : 0.17))
          return [];
        return atMostMm(
          `${probe}${side} inside ${solid}`,
          radius - body(...pointOn(REST[solid], local.toArray()).toArray()),
          12,
        );
      }),
    ),
  );
}
