import { isMain, movesIn } from '../workout/blocks';
import { isOnFloor } from '../workout/posture';
import { isBig, SET_RECOVERY_SEC } from '../workout/thresholds';
import type { CutBlock } from './cut-block';

/** The block's floor moves, or its others, as a block of their own. A set that would follow itself goes. */
function half(block: CutBlock, onFloor: boolean): CutBlock[] {
  const steps = block.steps
    .filter(({ move }) => isOnFloor(move) === onFloor)
    .filter(({ move }, index, all) => block.style !== 'sets' || move !== all[index - 1]?.move);
  return steps.length > 0 ? [{ ...block, steps }] : [];
}

function canJoin(host: CutBlock, lone: CutBlock): boolean {
  const [move] = movesIn([lone]);
  return (
    host.style === lone.style &&
    host.rounds === lone.rounds &&
    host.steps.every((step) => move && step.move !== move && isOnFloor(step.move) === isOnFloor(move))
  );
}

/** A circuit of one move is mostly waiting for the next set, so that move joins the smallest circuit near it. */
export function withoutLoneMoves(blocks: CutBlock[]): CutBlock[] {
  for (const lone of blocks.filter(({ style, steps }) => style !== 'flow' && steps.length === 1)) {
    const [host] = blocks
      .filter((block) => canJoin(block, lone))
      .sort((a, b) => a.steps.length - b.steps.length);
    if (!host) continue;
    const steps = [...host.steps, ...lone.steps];
    if (host.style === 'sets') steps.sort((a, b) => Number(isBig(b.move)) - Number(isBig(a.move)));
    const others = blocks.filter((block) => block !== lone);
    return withoutLoneMoves(others.map((block) => (block === host ? { ...host, steps } : block)));
  }
  return blocks;
}

/** A circuit that opens with the move that ended the last one waits as long as between any two sets of it. */
function afterRecovery(block: CutBlock, before: CutBlock | undefined): CutBlock {
  const goesOn = before?.style === 'sets' && before.steps.at(-1)?.move === block.steps[0]?.move;
  return goesOn && isMain(block) ? { ...block, lead: Math.max(block.lead, SET_RECOVERY_SEC) } : block;
}

/**
 * A swap can leave a standing move among floor moves, to be got up for in every round. When the slots are
 * free to move, the main part's standing moves all go first.
 */
export function regrouped(blocks: CutBlock[]): CutBlock[] {
  const main = blocks.filter(isMain);
  return withoutLoneMoves([
    ...blocks.filter((block) => block.part === 'warmup'),
    ...main.flatMap((block) => half(block, false)),
    ...main.flatMap((block) => half(block, true)),
    ...blocks.filter((block) => block.part === 'cooldown'),
  ]).map((block, index, all) => afterRecovery(block, all[index - 1]));
}
