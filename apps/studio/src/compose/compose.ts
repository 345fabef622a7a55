import type { MoveFacts } from '@coach/core/catalogue/move';
import { CATEGORIES } from '@coach/core/catalogue/terms';
import { isWorkout, type Video, type Workout } from '@coach/core/catalogue/video';
import { seededRandom, shuffled } from '@coach/core/random';
import type { Outline } from './likeness';
import type { Order } from './orders';
import { recordFor } from './record';
import { scriptFor } from './script';

const ORDER_SEED = 3;
const OPENERS = 6;

type Drafted = Outline & { order: Order };

/** Spreads each category evenly from first to last, and opens with workouts meant for everyone. */
function inLibraryOrder(drafted: Drafted[]): Drafted[] {
  const random = seededRandom(ORDER_SEED);
  return CATEGORIES.flatMap((category) => {
    const all = shuffled(
      drafted.filter((workout) => workout.category === category),
      random,
    );
    const openers = all.filter(({ order }) => !order.recipe.tags.includes('gentle')).slice(0, OPENERS);
    return [...new Set([...openers, ...all])].map((workout, index) => ({
      workout,
      place: index / all.length,
    }));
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

  const drafted: Drafted[] = [];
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
  for (const { order, script } of inLibraryOrder(drafted))
    added.push(recordFor(order, script, [...existing, ...added], moveById));
  return added;
}
