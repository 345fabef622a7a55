/** Finds the height, pitch and neck angle at which the parts that a pose says are resting really do. */
import { clamp } from '@coach/core/numbers';
import { rotated } from '../math';
import { heightOf } from './flesh';
import { pitched, solveTrunk, type TrunkTarget } from './trunk';
import type { Anchor } from './types';

const PROBE = 0.01;
const LARGEST_STEP = 15;

/** The angle nearest 0 at which a gap closes (Newton's method). */
function closingAngle(gapAt: (degrees: number) => number): number {
  let angle = 0;
  for (let round = 0; round < 8; round++) {
    const gap = gapAt(angle);
    if (Math.abs(gap) < 1e-7) break;
    angle -= clamp((gap * PROBE) / (gapAt(angle + PROBE) - gap), -LARGEST_STEP, LARGEST_STEP);
  }
  return angle;
}

/** Breathing must not rock her on the mat. */
const exhaled = (trunk: TrunkTarget, anchor: Anchor) =>
  solveTrunk({ ...trunk, breath: 0, inhale: 0 }, anchor);

function levelled(trunk: TrunkTarget, anchor: Anchor): TrunkTarget {
  const pitch = closingAngle((degrees) => {
    const skeleton = exhaled(pitched(trunk, degrees), anchor);
    return heightOf(skeleton, 'chest') - heightOf(skeleton, 'hips');
  });
  return pitched(trunk, pitch);
}

function lowered(trunk: TrunkTarget, anchor: Anchor, part: 'hips' | 'chest'): TrunkTarget {
  const [x, y, z] = trunk.at;
  return { ...trunk, at: [x, y + trunk.seat - heightOf(exhaled(trunk, anchor), part), z] };
}

function headLowered(trunk: TrunkTarget, anchor: Anchor): TrunkTarget {
  const down = rotated([0, -1, 0], exhaled(trunk, anchor).chest.rotation.invert());
  const bent = (degrees: number): TrunkTarget => ({
    ...trunk,
    head: {
      ...trunk.head,
      neck: trunk.head.neck + degrees * down.z,
      tilt: trunk.head.tilt - degrees * down.x,
    },
  });
  return bent(closingAngle((degrees) => heightOf(exhaled(bent(degrees), anchor), 'head')));
}

export function rested(start: TrunkTarget, anchor: Anchor): TrunkTarget {
  const { hips, chest, head } = start.rests;
  let trunk = start;
  if (hips === 1 && chest === 1) trunk = levelled(trunk, anchor);
  if (hips === 1 || chest === 1) trunk = lowered(trunk, anchor, hips === 1 ? 'hips' : 'chest');
  return head === 1 ? headLowered(trunk, anchor) : trunk;
}
