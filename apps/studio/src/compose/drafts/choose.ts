import type { MoveFacts, Part } from '@coach/core/catalogue/move';
import type { Random } from '@coach/core/random';
import type { Brief } from '../recipe';

export type MoveTest = (move: MoveFacts) => boolean;

export const oneOf = <T>(items: readonly T[], random: Random): T =>
  items[Math.floor(random() * items.length)];

export const named =
  (...ids: string[]): MoveTest =>
  (move) =>
    ids.includes(move.id);

/** The brief's moves that may serve in this part and pass the test, the likeliest first. */
export function movesFor(brief: Brief, part: Part, test: MoveTest): MoveFacts[] {
  return brief.moves.filter((move) => move.roles.includes(part) && test(move));
}

/** Takes from each list in turn, until all are used up. */
export function inTurn<T>(...lists: T[][]): T[] {
  const longest = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: longest }, (_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  ).flat();
}

/** Orders items so that those of one kind are kept apart. */
export function keptApart<T>(items: readonly T[], kindOf: (item: T) => string): T[] {
  const kinds = [...new Set(items.map(kindOf))];
  return inTurn(...kinds.map((kind) => items.filter((item) => kindOf(item) === kind)));
}
