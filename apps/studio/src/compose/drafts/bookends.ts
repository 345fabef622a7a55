import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Region } from '@coach/core/catalogue/traits';
import type { Block } from '@coach/core/workout/blocks';
import { isOnFloor } from '@coach/core/workout/posture';
import { coolDownSec, warmUpSec } from '@coach/core/workout/thresholds';
import type { Brief } from '../recipe';
import { inTurn, movesFor, named } from './choose';
import { depthOf, withFlow } from './flow';

/** Good at a desk, but they ready or ease nothing that a workout uses. */
const isSmall = named('chin_tuck', 'ankle_circles', 'forearm_stretch', 'neck_side_stretch', 'staff_pose');

/** The easiest steps, which open a warm-up and bring her pulse down afterwards. */
export function easySteps(brief: Brief): MoveFacts[] {
  return movesFor(brief, 'cooldown', (move) => move.category === 'cardio');
}

function forEach(regions: readonly Region[], moves: MoveFacts[]): MoveFacts[] {
  const useful = moves.filter((move) => !isSmall(move));
  return inTurn(...[...regions, 'full'].map((focus) => useful.filter((move) => move.focus === focus)));
}

/** Easy steps first, then the joints that are about to work, between livelier steps. */
export function warmUp(brief: Brief, regions: readonly Region[], rehearsal: MoveFacts[] = []): Block[] {
  const [opener] = easySteps(brief);
  const steps = movesFor(brief, 'warmup', (move) => move.category === 'cardio' && move !== opener).reverse();
  const mobility = movesFor(brief, 'warmup', (move) => ['mobility', 'neutral'].includes(move.pattern));
  const upright = mobility.filter((move) => !isOnFloor(move));
  return withFlow([], {
    part: 'warmup',
    moves: [opener, ...inTurn(forEach(regions, upright), steps, rehearsal)],
    sec: warmUpSec(brief.durationSec),
    sideSec: 30,
    rankOf: (move) => (move.position === opener.position ? 0 : 2) + Number(rehearsal.includes(move)),
  });
}

/** Stretches for what has worked, on the floor only if she is already there. */
export function withCoolDown(
  before: Block[],
  brief: Brief,
  regions: readonly Region[],
  opener?: MoveFacts,
): Block[] {
  const last = before.at(-1)?.steps.at(-1)?.move;
  const staysDown = !opener && last !== undefined && isOnFloor(last);
  const eases = (move: MoveFacts): boolean =>
    move.pattern === 'static' || (staysDown && ['mobility', 'neutral', 'twist'].includes(move.pattern));
  const stretches = forEach(regions, movesFor(brief, 'cooldown', eases));
  const upright = stretches.filter((move) => !isOnFloor(move));
  return withFlow(before, {
    part: 'cooldown',
    moves: [...(opener ? [opener] : []), ...(staysDown ? stretches.filter(isOnFloor) : []), ...upright],
    sec: coolDownSec(brief.durationSec),
    sideSec: 25,
    rankOf: (move) => (move === opener ? -Infinity : depthOf(move) * (staysDown ? -1 : 1)),
  });
}
