/** The trunk and head as a few ellipsoids: enough to tell where they meet the mat without skinning the model. */
import { length, rotated, type Vec } from '../math';
import { pointOn, type BoneName, type Skeleton } from '../skeleton';
import type { RestingPart } from './types';

interface Mass {
  bone: BoneName;
  centre: Vec;
  radii: Vec;
}

const pair = (bone: BoneName, [x, y, z]: Vec, radii: Vec): Mass[] => [
  { bone, centre: [x, y, z], radii },
  { bone, centre: [-x, y, z], radii },
];

const BUN: Mass = { bone: 'head', centre: [0, 0.171, -0.069], radii: [0.042, 0.036, 0.04] };

/** They match the skin to about a centimetre, erring inwards where they can, because flesh and mat both give. */
const MASSES: Record<RestingPart, Mass[]> = {
  hips: [
    ...pair('pelvis', [0.08, -0.004, -0.012], [0.09, 0.092, 0.095]),
    { bone: 'pelvis', centre: [0, -0.01, 0.05], radii: [0.12, 0.04, 0.045] },
  ],
  chest: [
    { bone: 'chest', centre: [0, 0.04, 0.075], radii: [0.1, 0.06, 0.055] },
    { bone: 'chest', centre: [0, 0.07, 0], radii: [0.13, 0.14, 0.073] },
    { bone: 'chest', centre: [0, 0.195, -0.015], radii: [0.06, 0.045, 0.042] },
    ...pair('chest', [0.151, 0.14, 0], [0.045, 0.045, 0.05]),
  ],
  head: [{ bone: 'head', centre: [0, 0.07, 0], radii: [0.084, 0.104, 0.097] }, BUN],
};

function lowestOf(skeleton: Skeleton, { bone, centre, radii: [x, y, z] }: Mass): number {
  const down = rotated([0, -1, 0], skeleton[bone].rotation.clone().invert());
  return pointOn(skeleton[bone], centre).y - length(down.x * x, down.y * y, down.z * z);
}

/** Height of a part's lowest point. */
export const heightOf = (skeleton: Skeleton, part: RestingPart): number =>
  Math.min(...MASSES[part].map((mass) => lowestOf(skeleton, mass)));
