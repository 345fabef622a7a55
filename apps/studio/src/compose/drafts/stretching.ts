import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Level } from '@coach/core/catalogue/terms';
import { clamp } from '@coach/core/numbers';
import type { Block } from '@coach/core/workout/blocks';
import { FLOOR_CHANGE_SEC, isOnFloor } from '@coach/core/workout/posture';
import { lengthOf } from '@coach/core/workout/slots';
import { coolDownSec, STRETCH_OPENING_SEC } from '@coach/core/workout/thresholds';
import type { Brief, Draft } from '../recipe';
import { easySteps } from './bookends';
import { movesFor, named, oneOf, type MoveTest } from './choose';
import { depthOf, inBeats, withFlow } from './flow';
import { withFinalRest } from './yoga';

const HOLDS: Record<Level, number> = { beginner: 30, intermediate: 35, advanced: 45 };

const isLivelier = named(
  'toe_tap_back_with_reach',
  'hamstring_curl_step',
  'knee_lift_with_pull_down',
  'seated_punches',
);

interface Stretching {
  stretches: MoveTest;
  /** How much of the main part is spent on the floor. */
  floorShare: number;
}

/** Moving stretches come before held ones, in each position. */
function withStretches(before: Block[], brief: Brief, moves: MoveFacts[], sec: number): Block[] {
  return withFlow(before, {
    part: 'main',
    moves,
    sec,
    sideSec: HOLDS[brief.level],
    rounds: Math.ceil(sec / oneOf([480, 660, 840, 840], brief.random)),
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
    const mainSec = brief.durationSec - coolDownSec(brief.durationSec) - lengthOf(blocks);
    const floorSec = inBeats(floorShare * mainSec);
    blocks = withStretches(
      blocks,
      brief,
      moves.filter((move) => !isOnFloor(move)),
      mainSec - floorSec,
    );
    blocks = withStretches(blocks, brief, moves.filter(isOnFloor), floorSec);
    return withFinalRest(blocks, brief);
  };
}
