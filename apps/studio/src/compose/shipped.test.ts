import { CATEGORIES, isDemanding, LEVELS } from '@coach/core/catalogue/terms';
import { traitsOf, type Traits } from '@coach/core/catalogue/traits';
import { isWorkout, type Workout } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import { suitabilityOf } from '@coach/core/cut/suitability';
import { LIMITS, STANDARD_FIT, type Limit } from '@coach/core/profile/fit';
import { shippedCatalogue } from '@coach/core/test/media';
import { blocksOf, movesIn } from '@coach/core/workout/blocks';
import { equipmentFor } from '@coach/core/workout/equipment';
import { workoutFaults } from '@coach/core/workout/faults';
import { expect, test } from 'vitest';
import { sequenceOf, tooAlike } from './likeness';
import { ORDERS } from './orders';
import { LENGTHS, upTo } from './recipe';

const catalogue = shippedCatalogue();
const { moveById, videoById } = catalogue;
const workouts = catalogue.videos.filter(isWorkout);
const idsWhere = (holds: (workout: Workout, index: number) => boolean) =>
  workouts.filter(holds).map(({ id }) => id);

test('there are at least 600 workouts, all that the recipes call for, and they use every move', () => {
  expect(workouts.length).toBeGreaterThanOrEqual(600);
  expect(ORDERS.filter(({ id }) => !videoById.has(id))).toEqual([]);
  const used = new Set(workouts.flatMap(({ script }) => movesIn(blocksOf(script, moveById))));
  expect(catalogue.moves.filter((move) => !used.has(move)).map(({ id }) => id)).toEqual([]);
});

test('every workout obeys the workout rules', () => {
  expect(
    workouts.flatMap((workout) => workoutFaults(workout, moveById).map((fault) => `${workout.id}: ${fault}`)),
  ).toEqual([]);
});

test('every record tells the truth about its script', () => {
  for (const workout of workouts) {
    const { id, script, coverMoveId, tags } = workout;
    const { mainMoveIds, highImpact } = traitsOf(workout, moveById);
    expect(workout).toMatchObject({
      durationSec: cut(workout, catalogue, { fit: STANDARD_FIT }).durationSec,
      equipment: equipmentFor(movesIn(blocksOf(script, moveById))),
      streamUrl: `/media/workouts/${id}.mp4`,
      thumbUrl: `/media/moves/${coverMoveId}.webp`,
    });
    expect(mainMoveIds, id).toContain(coverMoveId);
    expect(tags.includes('high impact'), id).toBe(highImpact);
  }
});

test('above beginner level, no interval is a mere warm-up move', () => {
  const hasOne = ({ script }: Workout) =>
    movesIn(blocksOf(script, moveById).filter(({ style }) => style === 'intervals')).some(
      ({ category }) => !isDemanding(category),
    );
  expect(idsWhere((workout) => workout.level !== 'beginner' && hasOne(workout))).toEqual([]);
});

test('no two share a title or a sequence, or too many moves', () => {
  expect(new Set(workouts.map(({ title }) => title)).size).toBe(workouts.length);
  expect(new Set(workouts.map(sequenceOf)).size).toBe(workouts.length);
  expect(
    idsWhere((workout, index) => workouts.slice(0, index).some((other) => tooAlike(workout, other))),
  ).toEqual([]);
  expect(idsWhere(({ title }) => /\d/.test(title))).toEqual([]);
});

test('no card shows the still of one beside or above it, in a grid of up to four columns', () => {
  const repeats = ({ coverMoveId }: Workout, index: number) =>
    workouts.slice(Math.max(0, index - 4), index).some((other) => other.coverMoveId === coverMoveId);
  expect(idsWhere(repeats)).toEqual([]);
});

test.each<[string, Limit]>([
  ['pregnancy', 'pregnant'],
  ['after birth', 'postpartum'],
  ['sore knees', 'knees'],
  ['wrist friendly', 'wrists'],
  ['no jumping', 'no_jumping'],
])('workouts tagged "%s" need no swaps for it', (tag, limit) => {
  const series = workouts.filter(({ tags }) => tags.includes(tag));
  const fit = { ...STANDARD_FIT, limits: [limit] };
  expect(series.length).toBeGreaterThan(20);
  expect(
    series.filter((workout) => cut(workout, catalogue, { fit }).swaps.length > 0).map(({ id }) => id),
  ).toEqual([]);
});

function kindOf({ category }: Workout, { regions, highImpact }: Traits) {
  if (category !== 'strength') return highImpact ? 'jumping' : category;
  return regions.length === 3 ? 'full' : regions[0];
}

/** What is lacking among the workouts that need no equipment, suit these limits and belong to no one's series. */
function shortfalls(level: string, lengths: number[], limits: Limit[], wanted: Record<string, number>) {
  const open = workouts.filter(
    (workout) =>
      workout.level === level &&
      !workout.tags.some((tag) => tag === 'pregnancy' || tag === 'after birth') &&
      suitabilityOf(workout, moveById, { equipment: [], limits }).suits,
  );
  return lengths.flatMap((minutes) => {
    const kinds = open
      .filter(({ durationSec }) => durationSec === 60 * minutes)
      .map((workout) => kindOf(workout, traitsOf(workout, moveById)));
    const lacking = Object.keys(wanted).filter(
      (kind) => kinds.filter((each) => each === kind).length < wanted[kind],
    );
    return lacking.map((kind) => `${kind}, ${minutes} min`);
  });
}

test('every category has every level and length', () => {
  const shelves = new Set(
    workouts.map(({ category, level, durationSec }) => `${category} ${level} ${durationSec}`),
  );
  expect(shelves.size).toBe(CATEGORIES.length * LEVELS.length * LENGTHS.length);
});

test.each(LEVELS)('a week at %s level needs no equipment, no jumps and no repeat', (level) => {
  expect(shortfalls(level, LENGTHS, [], { full: 4, cardio: 4, yoga: 2, stretching: 1 })).toEqual([]);
  // Whoever can be given 60 minutes can be given 50.
  expect(shortfalls(level, upTo(50), [], { upper: 1, lower: 1 })).toEqual([]);
});

test('a beginner with every limit at once still has a full week', () => {
  const week = { full: 2, upper: 1, lower: 1, cardio: 3, yoga: 1, stretching: 1 };
  expect(shortfalls('beginner', upTo(40), [...LIMITS], week)).toEqual([]);
});
