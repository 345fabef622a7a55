import type { MoveFacts } from '@coach/core/catalogue/move';
import { levelRank } from '@coach/core/catalogue/terms';
import { hashText } from '@coach/core/random';
import { isMain, mainMoves, type Block } from '@coach/core/workout/blocks';
import { keptApart } from './drafts/choose';
import type { Order } from './orders';

const SETS = ['One set', 'Two sets', 'Three sets', 'Four sets'];
const list = new Intl.ListFormat('en-GB');

/** "V-step" keeps its capital. */
const inSentence = ({ name }: MoveFacts): string =>
  name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());

/** The hardest moves say most about a workout, and three of different kinds say more than three alike. */
function highlights(moves: MoveFacts[], count: number): string {
  const hardestFirst = moves.toSorted((a, b) => levelRank(b.level) - levelRank(a.level));
  return list.format(
    keptApart(hardestFirst, (move) => move.pattern)
      .slice(0, count)
      .map(inSentence),
  );
}

function contents(blocks: Block[]): string {
  const moves = mainMoves(blocks);
  const [{ style, rounds, reps, rest, steps }] = blocks.filter(isMain);
  const some = highlights(moves, 3);
  if (style === 'sets') return `${SETS[rounds - 1]} of ${reps} reps, with moves such as ${some}.`;
  if (style === 'intervals')
    return `Work for ${steps[0].sec} seconds and rest for ${rest}, with moves such as ${some}.`;
  if (style === 'steady') return `The move changes every ${steps[0].sec} seconds: look out for ${some}.`;

  const peak = blocks.find((block) => block.phase === 'peak')?.steps.at(-1)?.move;
  if (!peak) return `Includes ${some}.`;
  const standing = moves.filter((move) => move.pattern === 'standing_pose' && move !== peak);
  return `You pass through ${highlights(standing, 2)} on the way to ${inSentence(peak)}.`;
}

/** What the workout is for, in the recipe's words, and then what is inside. */
export function descriptionFor({ id, recipe }: Order, blocks: Block[]): string {
  return `${recipe.blurbs[hashText(id) % recipe.blurbs.length]} ${contents(blocks)}`;
}
