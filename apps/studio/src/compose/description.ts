import type { MoveFacts } from '@coach/core/catalogue/move';
import { levelRank } from '@coach/core/catalogue/terms';
import { inSentence, listed } from '@coach/core/catalogue/words';
import { hashText } from '@coach/core/random';
import { isMain, mainMoves, type Block } from '@coach/core/workout/blocks';
import { keptApart } from './drafts/choose';
import type { Order } from './orders';
import { isSignature } from './pool';

/** The hardest moves say most about a workout, and three of different kinds say more than three alike. */
function highlights(moves: MoveFacts[], count: number, { recipe }: Order): string {
  const weight = (move: MoveFacts): number =>
    levelRank(move.level) + (isSignature(move, recipe) ? 3 : 0) - (move.category === recipe.category ? 0 : 5);
  const telling = keptApart(
    moves.toSorted((a, b) => weight(b) - weight(a)),
    (move) => move.pattern,
  );
  return listed(telling.slice(0, count).map((move) => inSentence(move.name)));
}

function contents(blocks: Block[], order: Order): string {
  const moves = mainMoves(blocks);
  const [{ style, rest, steps }] = blocks.filter(isMain);
  const some = highlights(moves, 3, order);
  // Sets, reps and intervals follow her plan, so the words give no figure that her cut could belie.
  if (style === 'sets') return `The moves include ${some}.`;
  if (style === 'intervals') {
    const rests = rest < steps[0].sec / 2 ? 'brief rests' : 'a rest after each';
    return `The moves include ${some}, with ${rests}.`;
  }
  if (style === 'steady') return `The move changes every ${steps[0].sec} seconds: look out for ${some}.`;

  const peak = blocks.find((block) => block.phase === 'peak')?.steps.at(-1)?.move;
  if (!peak) return `It includes ${some}.`;
  const standing = moves.filter((move) => move.pattern === 'standing_pose' && move !== peak);
  return `You pass through ${highlights(standing, 2, order)} on the way to ${inSentence(peak.name)}.`;
}

/** What the workout is for, in the recipe's words, and then what is inside. */
export function descriptionFor(order: Order, blocks: Block[]): string {
  const { blurbs } = order.recipe;
  return `${blurbs[hashText(order.id) % blurbs.length]} ${contents(blocks, order)}`;
}
