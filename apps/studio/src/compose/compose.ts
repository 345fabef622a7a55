import type { MoveFacts } from '@coach/core/catalogue/move';
import { CATEGORIES } from '@coach/core/catalogue/terms';
import { isWorkout, type Video, type Workout } from '@coach/core/catalogue/video';
import { seededRandom, shuffled } from '@coach/core/random';
import type { Outline } from './likeness';
import type { Order } from './orders';
import { recordFor } from './record';
import { scriptFor } from './script';

const SHELF_SEED = 1;

/** Spreads each category evenly from first to last, so that any screenful of the Library has a mix. */
function mixed<T extends Outline>(workouts: T[]): T[] {
  const random = seededRandom(SHELF_SEED);
  return CATEGORIES.flatMap((category) => {
    const ofCategory = shuffled(
      workouts.filter((workout) => workout.category === category),
      random,
    );
    return ofCategory.map((workout, index) => ({ workout, place: index / ofCategory.length }));
  })
    .sort((a, b) => a.place - b.place)
    .map(({ workout }) => workout);
}

/** The workouts that the orders call for and the catalogue lacks. An id that it has keeps its workout. */
export function compose(
  orders: readonly Order[],
  existing: readonly Video[],
  table: readonly MoveFacts[],
): Workout[] {
  const moveById = new Map(table.map((move) => [move.id, move]));
  const ids = new Set(existing.map((video) => video.id));
  const kept = existing.filter(isWorkout);

  const drafted: (Outline & { order: Order })[] = [];
  for (const order of orders.filter(({ id }) => !ids.has(id))) {
    const script = scriptFor(order, [...kept, ...drafted], moveById);
    drafted.push({
      order,
      script,
      category: order.recipe.category,
      level: order.level,
      durationSec: order.durationSec,
    });
  }

  const added: Workout[] = [];
  for (const { order, script } of mixed(drafted))
    added.push(recordFor(order, script, [...existing, ...added], moveById));
  return added;
}
