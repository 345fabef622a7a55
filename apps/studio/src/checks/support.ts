/** She rests on the floor, chair and wall: neither sunk into them nor floating just off them. */
import { FPS } from '@coach/core/catalogue/move';
import type { Skeleton } from '../skeleton';
import { atMostMm, type Measure } from './measure';
import { TOUCHING, type Gap, type SupportName, type Touch } from './touch';

export interface Moment extends Touch {
  frame: number;
  skeleton: Skeleton;
}

const SQUASH_MM = 9;
/** Her trunk and thighs flatten under her weight, and a cushion gives as well. */
const SOFT_SQUASH_MM: Record<SupportName, number> = { floor: 16, wall: 16, chair: 32 };
const LONGEST_FLIGHT_SECONDS = 0.7;
/** A part held at least this clear is lifted on purpose. */
const CLEARLY_LIFTED = 0.03;
const WEIGHT_BEARING = ['footL', 'footR', 'handL', 'handR', 'trunk'];

export const momentsAround = <M extends Moment>(moments: M[], { frame }: Moment, seconds: number): M[] =>
  moments.filter((other) => Math.abs(other.frame - frame) <= (seconds * FPS) / 2);

function smallestGap(moments: Moment[], counts: (gap: Gap) => boolean = () => true): number {
  const gaps = moments.flatMap((moment) => moment.gaps.filter(counts));
  return Math.min(...gaps.map(({ metres }) => metres));
}

export function sinking({ gaps }: Moment): Measure[] {
  const sunk = gaps.filter(({ metres }) => metres < 0);
  return sunk.map(({ support, part, metres }) => {
    const squash = /trunk|thigh/.test(part) ? SOFT_SQUASH_MM[support] : SQUASH_MM;
    return atMostMm(`${part} sinks into the ${support}`, -metres, squash);
  });
}

export function hangingInAir(moments: Moment[], moment: Moment): Measure {
  const nearestLanding = smallestGap(momentsAround(moments, moment, LONGEST_FLIGHT_SECONDS));
  return atMostMm('she hangs in the air', nearestLanding, TOUCHING * 1000);
}

/** Parts that come close to a support but never land on it, and supports that she never uses. */
export function nearMisses(moments: Moment[]): Measure[] {
  const hovering = WEIGHT_BEARING.flatMap((part) => {
    const closest = smallestGap(moments, (gap) => gap.part === part);
    return closest < CLEARLY_LIFTED ? atMostMm(`${part} hovers`, closest, TOUCHING * 1000) : [];
  });
  const supports = new Set(moments[0].gaps.map(({ support }) => support));
  const unused = [...supports].map((support) => {
    const closest = smallestGap(moments, (gap) => gap.support === support);
    return atMostMm(`she never touches the ${support}`, closest, 6);
  });
  return [...hovering, ...unused];
}
