import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Level } from '@coach/core/catalogue/terms';
import { clamp, sumOf } from '@coach/core/numbers';
import type { Block } from '@coach/core/workout/blocks';
import { FLOOR_CHANGE_SEC, isOnFloor } from '@coach/core/workout/posture';
import { withBothSides } from '@coach/core/workout/sides';
import { STRETCH_OPENING_SEC } from '@coach/core/workout/thresholds';
import type { Brief, Draft } from '../recipe';
import { easySteps } from './bookends';
import { movesFor, named, type MoveTest } from './choose';
import { withFinalRest } from './final-rest';
import { depthOf, inBeats, roundsFor, secUntilCoolDown, withFlow } from './flow';

const HOLDS: Record<Level, number> = { beginner: 30, intermediate: 35, advanced: 45 };
const CLOSING_BREATH_SEC = 25;

const isLivelier = named(
  'toe_tap_back_with_reach',
  'hamstring_curl_step',
  'knee_lift_with_pull_down',
  'seated_punches',
);

interface Stretching {
  stretches: MoveTest;
  /** How much of the main part is spent on the floor, if there are enough floor stretches. */
  floorShare: number;
}

/** Moving stretches come before held ones, in each position. */
function withStretches(before: Block[], brief: Brief, moves: MoveFacts[], sec: number): Block[] {
  return withFlow(before, {
    part: 'main',
    moves,
    sec,
    sideSec: HOLDS[brief.level] + (brief.durationSec < 25 * 60 ? 0 : 10),
    rounds: roundsFor(brief),
    rankOf: (move) => 2 * depthOf(move) + Number(move.mode === 'hold'),
  });
}

export function stretching({ stretches, floorShare }: Stretching): Draft {
  return (brief) => {
    let blocks = withFlow([], {
      part: 'warmup',
      moves: [easySteps(brief)[0], ...movesFor(brief, 'warmup', isLivelier)],
      sec: FLOOR_CHANGE_SEC + clamp(inBeats(0.06 * brief.durationSec), STRETCH_OPENING_SEC, 180),
      sideSec: 35,
    });
    const moves = movesFor(brief, 'main', stretches);
    const floor = moves.filter(isOnFloor);
    const upright = moves.filter((move) => !isOnFloor(move));
    const mainSec = secUntilCoolDown(blocks, brief);
    const floorSec = Math.min(
      inBeats(floorShare * mainSec),
      2 * sumOf(floor, (move) => withBothSides(move, 50)),
    );
    blocks = withStretches(blocks, brief, upright, mainSec - floorSec);
    blocks = withStretches(blocks, brief, floor, secUntilCoolDown(blocks, brief));
    return withFinalRest(blocks, brief, CLOSING_BREATH_SEC);
  };
}
