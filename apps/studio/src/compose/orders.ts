import { LEVELS, type Level } from '@coach/core/catalogue/terms';
import type { Recipe } from './recipe';
import { CARDIO_RECIPES } from './recipes/cardio';
import { CHAIR_RECIPES } from './recipes/chair';
import { GENTLE_RECIPES } from './recipes/gentle';
import { MOTHERHOOD_RECIPES } from './recipes/motherhood';
import { STRENGTH_RECIPES } from './recipes/strength';
import { STRETCHING_RECIPES } from './recipes/stretching';
import { YOGA_RECIPES } from './recipes/yoga';

/** Those with the fewest moves to choose from go first, while it is still easy to differ from the others. */
const RECIPES = [
  ...GENTLE_RECIPES,
  ...CHAIR_RECIPES,
  ...CARDIO_RECIPES,
  ...STRENGTH_RECIPES,
  ...YOGA_RECIPES,
  ...STRETCHING_RECIPES,
  ...MOTHERHOOD_RECIPES,
];

/** One workout that the recipes call for. */
export interface Order {
  /** Such as `full-body-b20a`: the recipe, the level, the minutes and which copy. */
  id: string;
  recipe: Recipe;
  level: Level;
  durationSec: number;
}

function ordersOf(recipe: Recipe): Order[] {
  const { levels = LEVELS, lengths, copies = 1 } = recipe;
  const letters = [...'abcdefgh'.slice(0, copies)];
  return levels.flatMap((level) =>
    lengths.flatMap((minutes) =>
      letters.map((letter) => ({
        id: `${recipe.id}-${level[0]}${minutes}${letter}`,
        recipe,
        level,
        durationSec: 60 * minutes,
      })),
    ),
  );
}

export const ORDERS: Order[] = RECIPES.flatMap(ordersOf);
