import { POSITIONS, type MoveFacts, type Pattern } from '@coach/core/catalogue/move';
import { sumOf } from '@coach/core/numbers';
import type { Block } from '@coach/core/workout/blocks';
import { perSide, withBothSides } from '@coach/core/workout/sides';
import { lengthOf } from '@coach/core/workout/slots';
import { coolDownSec, HOLD_SEC, isStillness } from '@coach/core/workout/thresholds';
import type { Brief } from '../recipe';

/** Times are whole multiples of this, as a teacher would call them. */
export const BEAT_SEC = 5;
const SHORTEST_SIDE_SEC = 20;
const LONGEST_PAUSE_SEC = 25;
const STRONG_POSE_SEC = 45;
const STRONG_POSES: Pattern[] = ['standing_pose', 'balance', 'backbend', 'core', 'inversion'];

/** Ranks moves from standing to lying, so that she works her way down once. */
export const depthOf = (move: MoveFacts): number => POSITIONS.indexOf(move.position);

export const inBeats = (sec: number): number => BEAT_SEC * Math.round(sec / BEAT_SEC);

export const secUntilCoolDown = (before: Block[], { durationSec }: Brief): number =>
  durationSec - coolDownSec(durationSec) - lengthOf(before);

/** Going round twice takes fewer moves, which helps a draft to differ from the others. */
export const roundsFor = ({ random, strain }: Brief): number => (random() < 4 * strain ? 2 : 1);

interface Flow extends Pick<Block, 'part' | 'phase'> {
  /** The candidates, best first. As many are taken as the time needs. */
  moves: MoveFacts[];
  sec: number;
  /** About how long each side of a move should last. */
  sideSec: number;
  /** At least this many. */
  rounds?: number;
  rankOf?: (move: MoveFacts) => number;
}

function longestSideSec(move: MoveFacts): number {
  if (isStillness(move)) return Infinity;
  if (STRONG_POSES.includes(move.pattern)) return STRONG_POSE_SEC;
  return move.pattern === 'flow' ? 2 * HOLD_SEC.max : HOLD_SEC.max;
}

/** A sun salutation needs longer than a pose, to go round on both sides. */
const headStartSec = (move: MoveFacts): number =>
  move.pattern === 'flow' && move.position === 'mixed' ? 40 : 0;

function enoughFor(moves: MoveFacts[], sec: number, sideSec: number): MoveFacts[] {
  let leftSec = sec;
  return moves.filter((move, index) => {
    const moveSec = withBothSides(move, sideSec) + headStartSec(move);
    if (index > 0 && leftSec < 0.7 * moveSec) return false;
    leftSec -= moveSec;
    return true;
  });
}

/** Adds a block in which each move runs into the next, lasting exactly `sec` if its moves can. */
export function withFlow(before: Block[], flow: Flow): Block[] {
  const { part, phase, moves, sec, sideSec, rankOf = depthOf } = flow;
  if (moves.length === 0 || sec <= 0) return before;
  const longestRoundSec = sumOf(moves, (move) => withBothSides(move, longestSideSec(move)));
  const rounds = Math.max(flow.rounds ?? 1, part === 'main' ? Math.ceil(sec / longestRoundSec) : 1);
  const steps = enoughFor(moves, sec / rounds, sideSec)
    .sort((a, b) => rankOf(a) - rankOf(b))
    .map((move) => ({ move, sec: withBothSides(move, SHORTEST_SIDE_SEC) + headStartSec(move) }));

  const block: Block = { part, phase, style: 'flow', rounds, lead: 0, rest: 0, steps };
  const endSec = lengthOf(before) + sec;
  const blocks = [...before, block];
  let spareSec = endSec - lengthOf(blocks);
  for (let grew = true; grew;) {
    grew = false;
    for (const step of steps) {
      const longerSideSec = perSide(step.move, step.sec) + BEAT_SEC;
      const costSec = rounds * (withBothSides(step.move, longerSideSec) - step.sec);
      if (costSec > spareSec || longerSideSec > longestSideSec(step.move)) continue;
      step.sec += costSec / rounds;
      spareSec -= costSec;
      grew = true;
    }
  }
  while (lengthOf(blocks) < endSec && block.lead < LONGEST_PAUSE_SEC) block.lead += BEAT_SEC;
  return blocks;
}
