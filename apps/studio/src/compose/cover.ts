import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Video } from '@coach/core/catalogue/video';
import type { Order } from './orders';
import { isSignature } from './pool';

/** Two rows of the widest grid. */
const NEIGHBOURS = 8;

/** From 0, when no card nearby shows the move, to 8, when the last one does. */
function nearness(move: MoveFacts, videos: readonly Video[]): number {
  return videos.slice(-NEIGHBOURS).findLastIndex((video) => video.coverMoveId === move.id) + 1;
}

/** The easiest version of a move tends to look like standing still. */
function interest(move: MoveFacts, { recipe, level }: Order): number {
  return (
    (move.category === recipe.category ? 8 : 0) +
    (isSignature(move, recipe) ? 6 : 0) +
    (move.easierId ? 4 : 0) +
    (move.level === level ? 2 : 0)
  );
}

/** A telling move that no card nearby shows, whether the Library is whole or filtered by category and level. */
export function coverFor(order: Order, moves: MoveFacts[], before: readonly Video[]): MoveFacts {
  const ofCategory = before.filter((video) => video.category === order.recipe.category);
  const ofLevel = ofCategory.filter((video) => video.level === order.level);
  const worth = (move: MoveFacts): number =>
    interest(move, order) -
    100 * nearness(move, before) -
    nearness(move, ofCategory) ** 2 -
    nearness(move, ofLevel) ** 2;
  return moves.reduce((best, move) => (worth(move) > worth(best) ? move : best));
}
