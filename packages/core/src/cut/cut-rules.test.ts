import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { isWorkout, type Workout } from '../catalogue/video';
import { movesOf } from '../playback/moment';
import { LIMITS, STANDARD_FIT } from '../profile/fit';
import { floorChanges, isOnFloor } from '../workout/posture';
import { isStillness, mostFloorChanges } from '../workout/thresholds';
import { cut } from './cut';
import { suitabilityOf } from './suitability';
import type { Segment, Timeline } from './timeline';

const catalogue = shippedCatalogue();
const workouts = catalogue.videos.filter(isWorkout);
const oneLimit = LIMITS.map((limit) => [limit]);
const twoLimits = LIMITS.flatMap((limit, index) => LIMITS.slice(index + 1).map((other) => [limit, other]));

function* faultsOf({ category, level, durationSec }: Workout, timeline: Timeline) {
  const turns = movesOf(timeline).filter(({ side }) => side !== 'second');
  const moves = turns.map(({ move }) => move);
  const isAlone = ({ block, move }: Segment) =>
    turns.every((turn) => turn.block !== block || turn.move === move);
  const restBefore = ({ slot, startSec }: Segment) =>
    startSec - timeline.segments.find((segment) => segment.slot === slot)!.startSec;

  function mayComeAgain(index: number) {
    const [turn, next] = turns.slice(index);
    const isStraightSets = (isAlone(turn) || isAlone(next)) && restBefore(next) >= 60;
    const isFloorCardio = turn.move.category === 'cardio' && isOnFloor(turn.move);
    const easesBackbend = turn.move.pattern === 'neutral' && moves[index - 2]?.pattern === 'backbend';
    return isStraightSets || isFloorCardio || easesBackbend;
  }

  for (const [index, turn] of turns.entries()) {
    const { move, durationSec: sec } = turn;
    if (move.mode === 'hold' && !isStillness(move) && (sec < 15 || sec > 60))
      yield `holds ${move.id} ${sec} s`;
    if (move === moves[index + 1] && !mayComeAgain(index)) yield `has ${move.id} twice running`;
    if (category === 'yoga' && move.pattern === 'backbend') {
      const isEased = moves.slice(index + 1, index + 3).some(({ pattern }) => pattern === 'neutral');
      if (!isEased) yield `has no neutral pose after ${move.id}`;
    }
  }
  const last = turns.at(-1)!;
  if (category === 'yoga' && (!isStillness(last.move) || last.durationSec < 60))
    yield 'cuts the final rest short';
  if (floorChanges(moves) > mostFloorChanges(level, durationSec)) yield 'gets down and up too often';
}

test.each([
  ['in the standard slots', undefined],
  ['with targets', { tenths: 10 }],
])('%s, her cut of a workout that suits her keeps the workout rules', (_, targets) => {
  const faults = [...oneLimit, ...twoLimits].flatMap((limits) => {
    const fit = { ...STANDARD_FIT, limits };
    return workouts
      .filter((workout) => suitabilityOf(workout, catalogue.moveById, fit).suits)
      .flatMap((workout) => {
        const found = [...faultsOf(workout, cut(workout, catalogue, { fit, targets }))];
        return found.map((fault) => `${workout.id} for ${limits.join()} ${fault}`);
      });
  });
  expect(faults).toEqual([]);
});
