import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Region } from '@coach/core/catalogue/traits';
import { movesIn, type Block } from '@coach/core/workout/blocks';
import { isOnFloor, postureOf } from '@coach/core/workout/posture';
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

/** Those of the moves that serve these regions, a region at a time. */
function serving(regions: readonly Region[], moves: MoveFacts[]): MoveFacts[] {
  const useful = moves.filter((move) => !isSmall(move));
  return inTurn(...[...regions, 'full'].map((focus) => useful.filter((move) => move.focus === focus)));
}

/** Easy steps, the joints that are about to work, livelier steps, and last a rehearsal of what is to come. */
export function warmUp(brief: Brief, regions: readonly Region[], rehearsal: MoveFacts[] = []): Block[] {
  const easy = easySteps(brief);
  const [opener] = easy;
  const steps = movesFor(brief, 'warmup', (move) => move.category === 'cardio' && move !== opener);
  const loosens = (move: MoveFacts): boolean =>
    ['mobility', 'neutral'].includes(move.pattern) && !isOnFloor(move);
  const mobility = serving(regions, movesFor(brief, 'warmup', loosens));
  return withFlow([], {
    part: 'warmup',
    moves: [opener, ...inTurn(mobility, steps, rehearsal)],
    sec: warmUpSec(brief.durationSec),
    sideSec: 30,
    rankOf: (move) => {
      const stage = [easy, mobility, steps, rehearsal].findIndex((moves) => moves.includes(move));
      return postureOf(move) === 'chair' ? stage - 10 : stage;
    },
  });
}

/** Stretches for what has worked. If she ended on the floor, they start there and bring her up. */
export function withCoolDown(
  before: Block[],
  brief: Brief,
  regions: readonly Region[],
  opener?: MoveFacts,
): Block[] {
  const staysDown = !opener && movesIn(before).slice(-1).some(isOnFloor);
  const stretches = movesFor(
    brief,
    'cooldown',
    (move) => move.category === 'stretching' || ['neutral', 'twist'].includes(move.pattern),
  );
  const floor = serving(regions, staysDown ? stretches.filter(isOnFloor) : []);
  const upright = serving(
    regions,
    stretches.filter((move) => !isOnFloor(move) && move.mode === 'hold'),
  );
  return withFlow(before, {
    part: 'cooldown',
    moves: opener ? [opener, ...upright] : [...floor, ...upright],
    sec: coolDownSec(brief.durationSec),
    sideSec: 30,
    rankOf: (move) => (move === opener ? -Infinity : -depthOf(move)),
  });
}
