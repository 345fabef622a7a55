import { isDemanding, type Level } from '@coach/core/catalogue/terms';
import { hashText, seededRandom, shuffled } from '@coach/core/random';
import type { Order } from './orders';

const LONGEST_TITLE = 32;

const LIVELY: Record<Level, string[]> = {
  beginner: ['Simple', 'Easy-Going', 'Everyday', 'Feel-Good', 'Starter'],
  intermediate: ['Classic', 'Confident', 'Next-Step', 'Upbeat', 'Solid'],
  advanced: ['Serious', 'Tough', 'Bold', 'Full-On', 'Next-Level'],
};
const CALM: Record<Level, string[]> = {
  beginner: ['Gentle', 'Simple', 'Easy', 'Soft'],
  intermediate: ['Steady', 'Mindful', 'Smooth', 'Classic'],
  advanced: ['Deep', 'Deeper', 'Focused', 'Spacious'],
};

function openersFor({ recipe, level, durationSec }: Order): string[] {
  const lively = isDemanding(recipe.category);
  const byLevel = (lively ? LIVELY : CALM)[level];
  if (durationSec <= 15 * 60) return [...(lively ? ['Quick', 'Express'] : ['Short', 'Little']), ...byLevel];
  if (durationSec >= 50 * 60) return [...(lively ? ['Long', 'Extended'] : ['Long', 'Unhurried']), ...byLevel];
  return byLevel;
}

/** One of the recipe's own titles while they last, and then one with a word for its level or length. */
export function titleFor(order: Order, taken: ReadonlySet<string>): string {
  const random = seededRandom(hashText(order.id));
  const { titles } = order.recipe;
  const qualified = openersFor(order)
    .flatMap((opener) =>
      titles.filter((title) => !title.includes(opener)).map((title) => `${opener} ${title}`),
    )
    .filter((title) => title.length <= LONGEST_TITLE);
  const title = [...shuffled(titles, random), ...shuffled(qualified, random)].find((one) => !taken.has(one));
  if (!title) throw new Error(`The recipe "${order.recipe.id}" needs more titles.`);
  return title;
}
