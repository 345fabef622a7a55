import type { Category } from '../src/catalogue/terms';
import { isWorkout, type Workout } from '../src/catalogue/video';
import { shippedCatalogue } from './media';

const workouts = shippedCatalogue().videos.filter(isWorkout);

/** An intermediate workout of the library, found by what it is and not by its id. */
export function shippedWorkout(category: Category, minutes: number): Workout {
  const workout = workouts.find(
    (each) =>
      each.category === category && each.level === 'intermediate' && each.durationSec === minutes * 60,
  );
  if (!workout) throw new Error(`The library has no ${minutes}-minute ${category} workout`);
  return workout;
}
