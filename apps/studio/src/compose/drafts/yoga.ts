import type { MoveFacts, Pattern } from '@coach/core/catalogue/move';
import { clamp } from '@coach/core/numbers';
import type { Block } from '@coach/core/workout/blocks';
import { isOnFloor, postureOf } from '@coach/core/workout/posture';
import { withBothSides } from '@coach/core/workout/sides';
import { lengthOf } from '@coach/core/workout/slots';
import { coolDownSec, FINAL_REST_SEC } from '@coach/core/workout/thresholds';
import type { Brief, Draft } from '../recipe';
import { movesFor, named, type MoveTest } from './choose';
import { depthOf, inBeats, withFlow } from './flow';

const SEQUENCE_SEC = 330;
const FLOOR_SEQUENCE_SEC = 840;

interface Yoga {
  /** What it builds towards. */
  peak: MoveTest;
  /** How much of the main part, its peak aside, is spent standing. */
  standingShare: number;
  holdSec: number;
}

const ofPattern =
  (...patterns: Pattern[]): MoveTest =>
  (move) =>
    move.category === 'yoga' && patterns.includes(move.pattern);
const isStanding: MoveTest = (move) => postureOf(move) === 'standing';
const loosens = named('shoulder_rolls', 'hip_circles', 'standing_pelvic_tilt');

/** Backbends come together midway down, with child's pose after them. */
function floorRank(move: MoveFacts): number {
  const prone = depthOf({ ...move, position: 'prone' });
  if (move.pattern === 'backbend') return prone;
  return move.id === 'wide_childs_pose' ? prone + 0.5 : depthOf(move);
}

function opening(brief: Brief): Block[] {
  const upright = (test: MoveTest): MoveFacts[] =>
    movesFor(brief, 'warmup', (move) => test(move) && !isOnFloor(move));
  const centred = withFlow([], {
    part: 'warmup',
    phase: 'centre',
    moves: upright(ofPattern('centre')).slice(0, 1),
    sec: brief.durationSec < 20 * 60 ? 40 : 70,
    sideSec: 30,
  });
  return withFlow(centred, {
    part: 'warmup',
    phase: 'warm',
    moves: upright((move) => ofPattern('flow', 'neutral')(move) || loosens(move)),
    sec: clamp(inBeats(0.1 * brief.durationSec), 60, 240),
    sideSec: 35,
    rankOf: (move) => Number(move.pattern === 'flow') - 2 * depthOf(move),
  });
}

/** Each sequence is a salute, some poses and a release. Long classes have a second, and go round them again. */
function withStanding(before: Block[], brief: Brief, sec: number, sideSec: number): Block[] {
  const standing = (test: MoveTest): MoveFacts[] =>
    movesFor(brief, 'main', (move) => test(move) && isStanding(move));
  const salutes = standing(ofPattern('flow'));
  const poses = standing(ofPattern('standing_pose'));
  const releases = standing((move) => ofPattern('neutral')(move) || move.id === 'standing_side_reach');
  const count = sec > 2.2 * SEQUENCE_SEC ? 2 : 1;
  const rounds = Math.max(1, Math.round(sec / count / SEQUENCE_SEC));
  let blocks = before;
  for (let index = 0; index < count; index++) {
    const [first, second, ...others] =
      index === 0 ? poses : [...poses.slice(4), ...poses.slice(0, 4).reverse()];
    blocks = withFlow(blocks, {
      part: 'main',
      phase: 'standing',
      moves: [
        first,
        salutes[index % salutes.length],
        second,
        releases[index],
        ...others,
        ...releases.slice(2),
      ],
      sec: inBeats(sec / count),
      sideSec,
      rounds,
      rankOf: (move) => Number(!salutes.includes(move)) + Number(releases.includes(move)),
    });
  }
  return blocks;
}

/** One or two last poses if there is time, and then stillness. */
export function withFinalRest(before: Block[], brief: Brief, phase?: 'rest'): Block[] {
  const sec = coolDownSec(brief.durationSec);
  const done = before.flatMap((block) => block.steps.map((step) => step.move));
  const lying = (move: MoveFacts): boolean =>
    ['supine', 'side_lying'].includes(move.position) && !done.includes(move);
  const windDown = movesFor(brief, 'cooldown', (move) => lying(move) && move.sides === 'each_side').slice(
    0,
    1,
  );
  const windDownSec = sec < FINAL_REST_SEC + 60 ? 0 : Math.min(sec - FINAL_REST_SEC, inBeats(sec / 2), 110);
  const blocks = withFlow(before, {
    part: 'cooldown',
    phase,
    moves: windDown,
    sec: windDownSec,
    sideSec: 30,
  });
  const still = [ofPattern('rest'), ofPattern('centre')].flatMap((test) => movesFor(brief, 'cooldown', test));
  const leftSec = brief.durationSec - lengthOf(blocks);
  return withFlow(blocks, { part: 'cooldown', phase, moves: still.slice(0, 1), sec: leftSec, sideSec: 60 });
}

export function yoga({ peak, standingShare, holdSec }: Yoga): Draft {
  return (brief) => {
    const minutes = brief.durationSec / 60;
    const mainEndSec = brief.durationSec - coolDownSec(brief.durationSec);
    const peaks = movesFor(brief, 'main', (move) => move.category === 'yoga' && peak(move)).slice(
      0,
      minutes < 25 ? 1 : 2,
    );
    const peakRounds = minutes < 40 ? 1 : 2;
    const peakSec = peakRounds * peaks.reduce((sec, move) => sec + withBothSides(move, holdSec) + 5, 0);

    let blocks = opening(brief);
    blocks = withStanding(
      blocks,
      brief,
      standingShare * (mainEndSec - lengthOf(blocks) - peakSec),
      Math.min(holdSec, 35),
    );
    blocks = withFlow(blocks, {
      part: 'main',
      phase: 'peak',
      moves: peaks.toReversed(),
      sec: peakSec,
      sideSec: holdSec,
      rounds: peakRounds,
    });
    const floorSec = mainEndSec - lengthOf(blocks);
    const isCalm = (move: MoveFacts): boolean => move.category === 'yoga' || move.category === 'stretching';
    blocks = withFlow(blocks, {
      part: 'main',
      phase: 'floor',
      moves: movesFor(brief, 'main', (move) => isCalm(move) && !isStanding(move) && !peaks.includes(move)),
      sec: floorSec,
      sideSec: holdSec + (minutes < 20 ? 0 : 10),
      rounds: Math.ceil(floorSec / FLOOR_SEQUENCE_SEC / (0.5 + brief.random() / 2)),
      rankOf: floorRank,
    });
    return withFinalRest(blocks, brief, 'rest');
  };
}
