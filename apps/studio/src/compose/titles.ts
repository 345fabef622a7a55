import type { MoveFacts } from '@coach/core/catalogue/move';
import { isDemanding, type Level } from '@coach/core/catalogue/terms';
import { hashText, seededRandom, shuffled } from '@coach/core/random';
import type { Order } from './orders';

/** Two lines of a card. */
const LONGEST_TITLE = 30;

/** The star stands for one of the recipe's subjects. */
type Forms = Record<Level | 'short' | 'long', string[]>;

const LIVELY: Forms = {
  beginner: ['Simple *', 'Easy *', 'Everyday *', 'Feel-Good *'],
  intermediate: ['Classic *', 'Go-To *', 'Lively *', 'Next-Step *'],
  advanced: ['Tough *', 'Serious *', '* Challenge', 'Next-Level *'],
  short: ['Quick *', '* Express'],
  long: ['Extended *', 'Weekend *'],
};
const CALM: Forms = {
  beginner: ['Gentle *', 'Simple *', 'Easy *'],
  intermediate: ['Classic *', 'Mindful *', 'Go-To *'],
  advanced: ['Deep *', 'Focused *', 'Slow *'],
  short: ['Short *', 'Quick *'],
  long: ['Long *', 'Unhurried *'],
};

/** What people call the moves whose names have these words. */
const NICKNAMES = [
  'Squat',
  'Lunge',
  'Jab',
  'Uppercut',
  'Jack',
  'Grapevine',
  'Push-Up',
  'Bridge',
  'Kick',
  'Burpee',
  'Plank',
  'Bird Dog',
  'Dead Bug',
  'Clamshell',
];

/** Such as "Lunges and Push-Ups". */
function fromContents(moves: MoveFacts[]): string[] {
  const names = moves.map((move) => move.name).join();
  const inside = NICKNAMES.filter((nickname) => new RegExp(`\\b${nickname}s?\\b`, 'i').test(names));
  return inside.flatMap((first, index) =>
    inside.slice(index + 1).map((second) => `${first}s and ${second}s`),
  );
}

/** One of the recipe's own titles while they last. After that, one for its level, its length or its moves. */
export function titleFor(
  { id, recipe, level, durationSec }: Order,
  moves: MoveFacts[],
  taken: ReadonlySet<string>,
): string {
  const forms = isDemanding(recipe.category) ? LIVELY : CALM;
  const byLength = durationSec <= 15 * 60 ? forms.short : durationSec >= 50 * 60 ? forms.long : [];
  const made = [...forms[level], ...byLength].flatMap((form) =>
    recipe.subjects.map((subject) => form.replace('*', subject)),
  );
  // A series made for someone in particular, or around some equipment, has to say so.
  const named = recipe.tags.includes('gentle') || recipe.equipment ? [] : fromContents(moves);

  const random = seededRandom(hashText(id));
  const isClumsy = (title: string): number => Number(title.split('-').length > 2);
  const title = [
    ...shuffled([...recipe.titles, ...recipe.subjects], random),
    ...shuffled([...made, ...named], random).sort((a, b) => isClumsy(a) - isClumsy(b)),
  ].find((candidate) => !taken.has(candidate) && candidate.length <= LONGEST_TITLE);
  if (!title) throw new Error(`The recipe "${recipe.id}" needs more titles.`);
  return title;
}
