import { isMain } from '../workout/blocks';
import { isOnFloor } from '../workout/posture';
import type { CutBlock } from './cut-block';

/** The block's floor moves, or its others, as a block of their own. */
function half(block: CutBlock, onFloor: boolean): CutBlock[] {
  const steps = block.steps.filter((step) => isOnFloor(step.move) === onFloor);
  return steps.length > 0 ? [{ ...block, steps }] : [];
}

/**
 * A swap can leave a standing move among floor moves, to be got up for in every round. When the slots are
 * free to move, the main part's standing moves all go first.
 */
export function regrouped(blocks: CutBlock[]): CutBlock[] {
  const main = blocks.filter(isMain);
  return [
    ...blocks.filter((block) => block.part === 'warmup'),
    ...main.flatMap((block) => half(block, false)),
    ...main.flatMap((block) => half(block, true)),
    ...blocks.filter((block) => block.part === 'cooldown'),
  ];
}
