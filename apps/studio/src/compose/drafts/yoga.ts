import type { MoveFacts, Pattern } from '@coach/core/catalogue/move';
import { isDemanding, levelRank } from '@coach/core/catalogue/terms';
import { clamp, sumOf } from '@coach/core/numbers';
import type { Block } from '@coach/core/workout/blocks';
import { FLOOR_CHANGE_SEC, isOnFloor, postureOf } from '@coach/core/workout/posture';
import { withBothSides } from '@coach/core/workout/sides';
import { FINAL_REST_SEC } from '@coach/core/workout/thresholds';
import type { Brief, Draft } from '../recipe';
import { movesFor, named, type MoveTest } from './choose';
import { withFinalRest } from './final-rest';
import { depthOf, inBeats, roundsFor, secUntilCoolDown, withFlow } from './flow';

const SEQUENCE_SEC = 330;
const MOST_BACKBENDS = 2;

interface Yoga {
  /** What it builds towards. */
  peak: MoveTest;
  /** How many peak poses a short class has. A longer one has another. */
  peaks?: number;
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
    rankOf: (move) => ['mobility', 'flow', 'neutral'].indexOf(move.pattern) - 3 * depthOf(move),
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

function withFloor(before: Block[], brief: Brief, moves: MoveFacts[], sideSec: number): Block[] {
  const sec = secUntilCoolDown(before, brief);
  const rounds = roundsFor(brief);
  return withFlow(before, { part: 'main', phase: 'floor', moves, sec, sideSec, rounds, rankOf: floorRank });
}

export function yoga({ peak, peaks = 1, standingShare, holdSec }: Yoga): Draft {
  return (brief) => {
    const minutes = brief.durationSec / 60;
    const calm = movesFor(brief, 'main', (move) => !isDemanding(move.category));
    const summit = calm
      .filter((move) => move.category === 'yoga' && peak(move))
      .slice(0, peaks + Number(minutes >= 25));
    const rounds = minutes >= 40 && summit.length > 1 ? 2 : 1;
    const peakSec =
      rounds * sumOf(summit, (move) => withBothSides(move, holdSec)) +
      (summit.some(isOnFloor) ? FLOOR_CHANGE_SEC : 0);

    let blocks = opening(brief);
    const leftSec = secUntilCoolDown(blocks, brief) - peakSec;
    blocks = withStanding(
      blocks,
      brief,
      (standingShare - 0.05 * brief.random()) * leftSec,
      Math.min(holdSec, 35),
    );
    blocks = withFlow(blocks, {
      part: 'main',
      phase: 'peak',
      moves: summit,
      sec: peakSec,
      sideSec: holdSec,
      rounds,
      rankOf: (move) => levelRank(move.level) + Number(move.pattern === 'backbend'),
    });
    const floor = calm.filter((move) => !isStanding(move) && !summit.includes(move));
    const spare = floor.filter(ofPattern('backbend')).slice(MOST_BACKBENDS);
    blocks = withFloor(
      blocks,
      brief,
      floor.filter((move) => !spare.includes(move)),
      holdSec + (minutes < 20 ? 0 : 10),
    );
    return withFinalRest(blocks, brief, FINAL_REST_SEC, 'rest');
  };
}
