import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Script } from '@coach/core/catalogue/script';
import { isDemanding } from '@coach/core/catalogue/terms';
import type { Video, Workout } from '@coach/core/catalogue/video';
import { EQUIPMENT } from '@coach/core/profile/fit';
import { blocksOf, mainMoves, type Block } from '@coach/core/workout/blocks';
import { descriptionFor } from './description';
import type { Order } from './orders';
import { titleFor } from './titles';

/** Two rows of the widest grid. */
const NEIGHBOURS = 8;

const movesIn = (blocks: Block[]): MoveFacts[] =>
  blocks.flatMap((block) => block.steps.map((step) => step.move));

export function equipmentFor(blocks: Block[]): string[] {
  const used = movesIn(blocks).flatMap((move) => move.equipment);
  return (['mat', 'wall', ...EQUIPMENT] as const).filter((item) => used.includes(item));
}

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

/** A main move that no card nearby shows, whether the Library is whole or filtered by category and level. */
function coverFor({ recipe, level }: Order, blocks: Block[], before: readonly Video[]): MoveFacts {
  const ofCategory = before.filter((video) => video.category === recipe.category);
  const lists = [before, ofCategory, ofCategory.filter((video) => video.level === level)];
  const cost = (move: MoveFacts): number => {
    const nearness = lists.map(
      (videos) => videos.slice(-NEIGHBOURS).findLastIndex((video) => video.coverMoveId === move.id) + 1,
    );
    const showsEquipment = recipe.equipment?.some((item) => move.equipment.includes(item)) ?? false;
    const isTelling = [
      showsEquipment,
      showsEquipment,
      move.level === level,
      move.easierId,
      recipe.favours?.(move),
    ];
    const isBorrowed = move.category !== recipe.category;
    return (
      100 * nearness[0] +
      3 * nearness[1] +
      nearness[2] +
      (isBorrowed ? 8 : 0) -
      2 * isTelling.filter(Boolean).length
    );
  };
  return mainMoves(blocks).reduce((best, move) => (cost(move) < cost(best) ? move : best));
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
  const coverMoveId = coverFor(order, blocks, before).id;
  return {
    id,
    title: titleFor(order, new Set(before.map((video) => video.title))),
    description: descriptionFor(order, blocks),
    category: recipe.category,
    level,
    durationSec,
    equipment: equipmentFor(blocks),
    tags: tagsFor(order, blocks),
    thumbUrl: `/media/moves/${coverMoveId}.webp`,
    streamUrl: `/media/workouts/${id}.mp4`,
    coverMoveId,
    script,
  };
}
