import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { isWorkout, type Workout } from '../catalogue/video';
import { inSentence } from '../catalogue/words';
import { STANDARD_FIT, type Fit } from '../profile/fit';
import { cut } from './cut';
import { descriptionOf } from './description';

const catalogue = shippedCatalogue();
const workouts = catalogue.videos.filter(isWorkout);
const KNEES: Fit = { ...STANDARD_FIT, limits: ['knees'] };

const describedFor = (workout: Workout, fit: Fit) =>
  descriptionOf(workout, catalogue, cut(workout, catalogue, { fit }));

test('a workout that she does as it is keeps its whole description', () => {
  for (const workout of workouts) expect(describedFor(workout, STANDARD_FIT)).toBe(workout.description);
});

test('only the sentence that names a swapped move goes', () => {
  const workout = workouts.find(({ description }) => description.includes(' reverse lunge'))!;
  const description = 'Reverse lunges come first. Take your time. The moves include reverse lunge.';
  expect(describedFor({ ...workout, description }, KNEES)).toBe('Take your time.');
});

test('no description names a move that is swapped out for her', () => {
  for (const workout of workouts) {
    const timeline = cut(workout, catalogue, { fit: KNEES });
    const description = descriptionOf(workout, catalogue, timeline);
    for (const { from } of timeline.swaps) expect(description).not.toContain(inSentence(from.name));
  }
});
