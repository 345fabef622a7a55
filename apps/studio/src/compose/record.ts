import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Script } from '@coach/core/catalogue/script';
import { isDemanding } from '@coach/core/catalogue/terms';
import type { Video, Workout } from '@coach/core/catalogue/video';
import { blocksOf, mainMoves, movesIn, type Block } from '@coach/core/workout/blocks';
import { equipmentFor } from '@coach/core/workout/equipment';
import { coverFor } from './cover';
import { descriptionFor } from './description';
import type { Order } from './orders';
import { titleFor } from './titles';

function tagsFor({ recipe }: Order, blocks: Block[]): string[] {
  const moves = movesIn(blocks);
  const tags = [...recipe.tags];
  if (moves.some((move) => move.impact === 'high')) tags.push('high impact');
  else if (isDemanding(recipe.category)) tags.push('low impact', 'no jumping');
  if (moves.every((move) => move.position === 'standing')) tags.push('standing');
  if (moves.some((move) => move.balance)) tags.push('balance');
  if (moves.some((move) => move.pattern === 'pelvic_floor')) tags.push('pelvic floor');
  return tags;
}

/** The catalogue record of a workout that will follow those `before` it. */
export function recordFor(
  order: Order,
  script: Script,
  before: readonly Video[],
  moveById: ReadonlyMap<string, MoveFacts>,
): Workout {
  const { id, recipe, level, durationSec } = order;
  const blocks = blocksOf(script, moveById);
  const coverMoveId = coverFor(order, mainMoves(blocks), before).id;
  return {
    id,
    title: titleFor(order, mainMoves(blocks), new Set(before.map((video) => video.title))),
    description: descriptionFor(order, blocks),
    category: recipe.category,
    level,
    durationSec,
    equipment: equipmentFor(movesIn(blocks)),
    tags: tagsFor(order, blocks),
    thumbUrl: `/media/moves/${coverMoveId}.webp`,
    streamUrl: `/media/workouts/${id}.mp4`,
    coverMoveId,
    script,
  };
}
