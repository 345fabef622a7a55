import type { MoveFacts } from '@coach/core/catalogue/move';
import { levelRank, type Level } from '@coach/core/catalogue/terms';
import { obstacleTo } from '@coach/core/cut/repertoire';
import type { Random } from '@coach/core/random';
import { postureOf } from '@coach/core/workout/posture';
import type { Recipe } from './recipe';

export function movesAllowed(recipe: Recipe, level: Level, table: readonly MoveFacts[]): MoveFacts[] {
  const { equipment = [], mayUse = [], spares = [], postures } = recipe;
  const fit = { equipment: [...equipment, ...mayUse], limits: [...spares] };
  return table.filter(
    (move) =>
      levelRank(move.level) <= levelRank(level) &&
      !obstacleTo(move, fit) &&
      !recipe.avoids?.(move) &&
      (postures?.includes(postureOf(move)) ?? true),
  );
}

const usesItsEquipment = (move: MoveFacts, { equipment = [] }: Recipe): boolean =>
  equipment.some((item) => move.equipment.includes(item));

/** Whether the move is one of those that the recipe is about. */
export function isSignature(move: MoveFacts, recipe: Recipe): boolean {
  return usesItsEquipment(move, recipe) || (recipe.favours?.(move) ?? false);
}

/** An advanced workout should be made of advanced moves, and a dumbbell workout of dumbbell moves. */
function appeal(move: MoveFacts, recipe: Recipe): number {
  const isEasiestVersion = move.category === 'strength' && !move.easierId;
  return (
    (move.category === 'strength' ? 15 : 5) ** levelRank(move.level) *
    (usesItsEquipment(move, recipe) ? 500 : 1) *
    (recipe.favours?.(move) ? 30 : 1) *
    (isEasiestVersion ? 0.4 : 1)
  );
}

/** A weighted shuffle (Efraimidis and Spirakis). */
export function byAppeal(moves: readonly MoveFacts[], recipe: Recipe, random: Random): MoveFacts[] {
  return moves
    .map((move) => ({ move, rank: -Math.log(1 - random()) / appeal(move, recipe) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ move }) => move);
}
