import type { MoveFacts } from '@coach/core/catalogue/move';
import { movesIn, type Block } from '@coach/core/workout/blocks';
import { postureOf } from '@coach/core/workout/posture';
import { withBothSides } from '@coach/core/workout/sides';
import { lengthOf } from '@coach/core/workout/slots';
import { coolDownSec, isStillness } from '@coach/core/workout/thresholds';
import type { Brief } from '../recipe';
import { movesFor } from './choose';
import { BEAT_SEC, depthOf, inBeats, withFlow } from './flow';

const windsDown = (move: MoveFacts): boolean => move.category === 'stretching' || move.pattern === 'twist';

/** One last stretch, if there is time for it and for `leastRestSec` of stillness after it. */
export function withFinalRest(before: Block[], brief: Brief, leastRestSec: number, phase?: 'rest'): Block[] {
  const sec = coolDownSec(brief.durationSec);
  const [still] = movesFor(brief, 'cooldown', isStillness).sort((a, b) => depthOf(b) - depthOf(a));
  const roomSec = Math.min(sec - leastRestSec, inBeats(0.7 * sec));
  const fits = (move: MoveFacts): boolean =>
    postureOf(move) === postureOf(still) &&
    depthOf(move) >= depthOf(still) - 1 &&
    withBothSides(move, 25) + BEAT_SEC <= roomSec;
  const done = movesIn(before);
  const last = movesFor(brief, 'cooldown', (move) => windsDown(move) && fits(move) && move !== done.at(-1))
    .sort((a, b) => done.lastIndexOf(a) - done.lastIndexOf(b))
    .at(0);

  const flow = { part: 'cooldown', phase, sideSec: 30 } as const;
  const blocks = last
    ? withFlow(before, { ...flow, moves: [last], sec: Math.min(roomSec, withBothSides(last, 50)) })
    : before;
  return withFlow(blocks, { ...flow, moves: [still], sec: brief.durationSec - lengthOf(blocks) });
}
