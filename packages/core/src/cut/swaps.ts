import type { Catalogue } from '../catalogue/catalogue';
import type { Move } from '../catalogue/move';
import type { Fit } from '../profile/fit';
import { herMove, type CutBlock, type CutStep } from './cut-block';
import { easierVersions, obstacleTo, replacementFor } from './replacement';
import type { CutOptions, Swap } from './timeline';

function swapped(step: CutStep, to: Move, fit: Fit): CutStep {
  const from = step.swap?.from ?? step.move;
  return { ...step, swap: to === from ? undefined : { from, to, reason: obstacleTo(from, fit) ?? 'easier' } };
}

/** Most beginner steps ease to a march. They stay once it is in the block, or she would do nothing else. */
function easedToday(move: Move, inBlock: ReadonlySet<Move>, catalogue: Catalogue, fit: Fit): Move {
  const versions = easierVersions(move, catalogue, fit);
  const fresh = versions.find((version) => !inBlock.has(version));
  return fresh ?? (move.level === 'beginner' ? move : (versions[0] ?? move));
}

/** Eases the moves if she asked for that, and then replaces whatever is ruled out for her. */
export function withHerMoves(
  blocks: CutBlock[],
  catalogue: Catalogue,
  { fit, easier }: CutOptions,
): CutBlock[] {
  const inWorkout = new Set(blocks.flatMap((block) => block.steps.map(herMove)));
  return blocks.map((block) => {
    const inBlock = new Set(block.steps.map(herMove).filter((move) => !(easier && move.easierId)));
    const steps = block.steps.map((step) => {
      let move = easier ? easedToday(step.move, inBlock, catalogue, fit) : step.move;
      if (obstacleTo(move, fit)) {
        move = replacementFor(move, { part: block.part, inBlock, inWorkout }, catalogue, fit);
      }
      inBlock.add(move);
      inWorkout.add(move);
      return move === step.move ? step : swapped(step, move, fit);
    });
    return { ...block, steps };
  });
}

/** Answers a tap on Easier in the Player, wherever that move comes. */
export function withMoveEased(
  blocks: CutBlock[],
  moveId: string,
  catalogue: Catalogue,
  fit: Fit,
): CutBlock[] {
  const move = catalogue.moveById.get(moveId);
  const easier = move && easierVersions(move, catalogue, fit)[0];
  if (!easier) return blocks;
  return blocks.map((block) => ({
    ...block,
    steps: block.steps.map((step) => (herMove(step) === move ? swapped(step, easier, fit) : step)),
  }));
}

/** Each different swap once, in order. */
export function swapsIn(blocks: CutBlock[]): Swap[] {
  const swaps = blocks.flatMap((block) => block.steps.flatMap((step) => step.swap ?? []));
  return [...new Map(swaps.map((swap) => [`${swap.from.id} ${swap.to.id}`, swap])).values()];
}
