import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { FPS, type Move } from '../catalogue/move';
import { CATEGORIES, levelRank } from '../catalogue/terms';
import { traitsOf } from '../catalogue/traits';
import { isWorkout, type Workout } from '../catalogue/video';
import { sumOf } from '../numbers';
import { movesOf } from '../playback/moment';
import { EQUIPMENT, LIMITS, missingEquipment, STANDARD_FIT, type Fit } from '../profile/fit';
import { isOnFloor } from '../workout/posture';
import { patternsFor } from '../workout/rules/strength';
import { cut } from './cut';
import type { CutOptions, Segment, Timeline } from './timeline';

const catalogue = shippedCatalogue();
const workouts = catalogue.videos.filter(isWorkout);
const traits = (workout: Workout) => traitsOf(workout, catalogue.moveById);
const FACTORS = [7, 8, 9, 10, 11, 12, 13];

const subsetsOf = <T>(items: readonly T[]) =>
  items.reduce<T[][]>((sets, item) => sets.flatMap((set) => [set, [...set, item]]), [[]]);
const mainOf = (timeline: Timeline) => movesOf(timeline).filter(({ part }) => part === 'main');
const secondsOf = (segments: Segment[]) => sumOf(segments, ({ durationSec }) => durationSec);
const isRuledOut = (move: Move, { limits, equipment }: Fit) =>
  move.excludedBy.some((limit) => limits.includes(limit)) ||
  missingEquipment(move.equipment, equipment).length > 0;

const anyFit = fc.record({ equipment: fc.subarray([...EQUIPMENT]), limits: fc.subarray([...LIMITS]) });
const anyTargets = fc.record(
  {
    tenths: fc.constantFrom(...FACTORS),
    sets: fc.integer({ min: 1, max: 5 }),
    reps: fc.integer({ min: 7, max: 16 }),
  },
  { requiredKeys: ['tenths'] },
);
const anyOptions = fc.record(
  {
    fit: anyFit,
    targets: anyTargets,
    easier: fc.boolean(),
    shorter: fc.boolean(),
    easedMoves: fc.shuffledSubarray(
      catalogue.moves.map(({ id }) => id),
      { maxLength: 40 },
    ),
  },
  { requiredKeys: ['fit'] },
);

function forAnyCut(check: (workout: Workout, options: CutOptions) => void) {
  const anyId = fc.constantFrom(...workouts.map(({ id }) => id));
  const property = fc.property(anyId, anyOptions, (id, options) =>
    check(catalogue.videoById.get(id) as Workout, options),
  );
  fc.assert(property, { numRuns: 400 });
}

test.each(CATEGORIES)('under any limits, no %s workout holds a move that is ruled out', (category) => {
  const ofCategory = workouts.filter((workout) => workout.category === category);
  // The combinations of equipment take turns, out of step with the limits.
  const kits = [...subsetsOf(EQUIPMENT), []];
  const faults = subsetsOf(LIMITS).flatMap((limits, turn) =>
    ofCategory.flatMap((workout) => {
      const fit = { limits, equipment: kits[turn % kits.length] };
      const wrong = cut(workout, catalogue, { fit }).segments.find(({ move }) => isRuledOut(move, fit));
      return wrong ? [`${workout.id} has ${wrong.move.id} for ${limits.join()}`] : [];
    }),
  );
  expect(faults).toEqual([]);
});

test('whatever she asks for, no move is ruled out for her or harder than the one it replaces', () => {
  forAnyCut((workout, options) => {
    const { segments, swaps } = cut(workout, catalogue, options);
    const offered = segments.flatMap(({ move, easier }) => (easier ? [move, easier] : [move]));
    expect(offered.find((move) => isRuledOut(move, options.fit))?.id).toBeUndefined();
    expect(swaps.find(({ from, to }) => levelRank(to.level) > levelRank(from.level))?.to.id).toBeUndefined();
  });
});

test('no swap sends her for equipment that the workout does not list', () => {
  forAnyCut((workout, options) => {
    const used = cut(workout, catalogue, options).swaps.flatMap(({ to }) => to.equipment);
    expect(workout.equipment).toEqual(expect.arrayContaining(missingEquipment(used, [])));
  });
});

test('Easier today never has a move twice running in a round', () => {
  const repeats = workouts.flatMap((workout) => {
    const moves = movesOf(cut(workout, catalogue, { fit: STANDARD_FIT, easier: true }));
    const again = moves.slice(1).find(({ move, block, round, side }, index) => {
      const last = moves[index];
      return side !== 'second' && move === last.move && block === last.block && round === last.round;
    });
    return again ? `${workout.id}: ${again.move.id}` : [];
  });
  expect(repeats).toEqual([]);
});

test('segments follow without a gap, filled by their shots, with whole reps and equal sides', () => {
  function faultOf(segment: Segment, index: number, all: Segment[]) {
    const { startSec, durationSec, shots, reps, move, side } = segment;
    const before = all[index - 1] as Segment | undefined;
    if (startSec !== (before ? before.startSec + before.durationSec : 0)) return 'leaves a gap';
    if (!Number.isInteger(durationSec) || durationSec < 3) return `lasts ${durationSec} s`;
    if (sumOf(shots, ({ frames }) => frames) !== durationSec * FPS) return 'is not filled';
    if (shots.some(({ clip, frames }) => frames < 1 || frames > clip.frames)) return 'overruns a clip';
    if (reps !== undefined && reps * move.repSec! !== durationSec) return 'breaks off a rep';
    if (side === 'first' && all[index + 2].durationSec !== durationSec) return 'has unequal sides';
    return undefined;
  }
  forAnyCut((workout, options) => {
    const { segments, durationSec } = cut(workout, catalogue, options);
    expect(segments.map(faultOf).find(Boolean)).toBeUndefined();
    expect(secondsOf(segments)).toBe(durationSec);
  });
});

test('she always has ten seconds to get down or up', () => {
  forAnyCut((workout, options) => {
    const moves = movesOf(cut(workout, catalogue, options));
    const gaps = moves.slice(1).map((next, index) => {
      const { move, startSec, durationSec } = moves[index];
      return isOnFloor(move) === isOnFloor(next.move) ? Infinity : next.startSec - startSec - durationSec;
    });
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(10);
  });
});

test('a cut stays within a quarter or five minutes of its listed length', () => {
  forAnyCut((workout, options) => {
    const { durationSec } = cut(workout, catalogue, { ...options, shorter: false });
    expect(Math.abs(durationSec - workout.durationSec)).toBeLessThanOrEqual(
      Math.max(workout.durationSec / 4, 300),
    );
  });
});

test('Shorter today keeps ten minutes at least, and the warm-up and cool-down', () => {
  const bookends = (timeline: Timeline) =>
    movesOf(timeline)
      .filter(({ part }) => part !== 'main')
      .map(({ move }) => move.id)
      .join();
  forAnyCut((workout, options) => {
    const [whole, half] = [false, true].map((shorter) => cut(workout, catalogue, { ...options, shorter }));
    expect(half.durationSec).toBeGreaterThanOrEqual(
      Math.min(whole.durationSec, Math.max(600, 0.45 * whole.durationSec)),
    );
    expect(half.durationSec).toBeLessThanOrEqual(whole.durationSec);
    expect(bookends(half)).toBe(bookends(whole));
  });
});

test('Shorter today takes every workout to within three minutes of half', () => {
  const others = workouts.filter((workout) => {
    const { durationSec } = cut(workout, catalogue, { fit: STANDARD_FIT, shorter: true });
    return Math.abs(durationSec - Math.max(600, workout.durationSec / 2)) > 180;
  });
  expect(others.map(({ id }) => id)).toEqual([]);
});

function expectSameSlots(hers: Timeline, standard: Timeline) {
  const ends = new Map(
    standard.segments.map(({ slot, startSec, durationSec }) => [slot, startSec + durationSec]),
  );
  const strays = ({ slot, startSec, durationSec }: Segment) =>
    startSec < (ends.get(slot - 1) ?? 0) || startSec + durationSec > ends.get(slot)!;
  expect(movesOf(hers).find(strays)?.move.id).toBeUndefined();
  expect([hers.durationSec, hers.segments.at(-1)!.slot]).toEqual([standard.durationSec, ends.size - 1]);
}

test('without targets, any fit keeps the standard slots, as a live session needs', () => {
  forAnyCut((workout, { fit, easedMoves }) => {
    expectSameSlots(
      cut(workout, catalogue, { fit, easedMoves }),
      cut(workout, catalogue, { fit: STANDARD_FIT }),
    );
  });
});

test('Easier in the Player moves no slot', () => {
  const startsOf = (timeline: Timeline) =>
    movesOf(timeline).flatMap(({ side, startSec }) => (side === 'second' ? [] : startSec));
  forAnyCut((workout, options) => {
    const [before, after] = [[], options.easedMoves].map((easedMoves) =>
      cut(workout, catalogue, { ...options, easedMoves }),
    );
    const starts = startsOf(before);
    // Within its slot a move may start later, by the time it takes to get down or up for it.
    expect(Math.max(...startsOf(after).map((sec, slot) => Math.abs(sec - starts[slot])))).toBeLessThanOrEqual(
      10,
    );
    expect(after.durationSec).toBe(before.durationSec);
  });
});

test('each step of the factor changes every strength and interval workout', () => {
  const scalable = workouts.filter(
    (workout) => traits(workout).baseline ?? traits(workout).cardioStyle === 'intervals',
  );
  const unchanged = scalable.filter((workout) => {
    const doses = FACTORS.map((tenths) => {
      const main = mainOf(cut(workout, catalogue, { fit: STANDARD_FIT, targets: { tenths } }));
      return main.map(({ durationSec }) => durationSec).join();
    });
    return new Set(doses).size < FACTORS.length;
  });
  expect(scalable.length).toBeGreaterThan(300);
  expect(unchanged.map(({ id }) => id)).toEqual([]);
});

test.each([7, 13])(
  'at %i tenths every strength workout plays its targets and keeps its patterns',
  (tenths) => {
    const faulty = workouts.filter((workout) => {
      const { baseline, regions } = traits(workout);
      if (!baseline) return false;
      const [sets, reps] = [baseline.sets, baseline.reps].map((count) => Math.round((count * tenths) / 10));
      const main = mainOf(cut(workout, catalogue, { fit: STANDARD_FIT, targets: { tenths, sets, reps } }));
      const playsTargets = main.every(
        (segment) => segment.rounds === sets && (segment.reps ?? reps) === reps,
      );
      return (
        !playsTargets ||
        !patternsFor(regions).every((pattern) => main.some(({ move }) => move.pattern === pattern))
      );
    });
    expect(faulty.map(({ id }) => id)).toEqual([]);
  },
);
