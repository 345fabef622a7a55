import { isMain, mainSteps } from '../workout/blocks';
import type { CutBlock, CutStep } from './cut-block';
import { withoutLoneMoves } from './regroup';

export const SHORTEST_REST_SEC = 15;
const REST_STEP_SEC = 5;
const FEWEST_MOVES = 2;

/** Takes one small thing out of the main part, or gives nothing when there is no such thing left. */
type Trim = (blocks: CutBlock[]) => CutBlock[] | undefined;

function without(blocks: CutBlock[], step: CutStep | undefined): CutBlock[] | undefined {
  if (!step) return undefined;
  const thinned = blocks.map((block) => ({ ...block, steps: block.steps.filter((other) => other !== step) }));
  return withoutLoneMoves(thinned.filter((block) => block.steps.length > 0));
}

/** The fullest block gives up its last step first. Pelvic floor work always stays. */
function inOrderOfLeaving(blocks: CutBlock[]): CutStep[] {
  return blocks
    .filter(isMain)
    .sort((a, b) => a.steps.length - b.steps.length)
    .flatMap((block) => block.steps)
    .filter((step) => step.move.pattern !== 'pelvic_floor')
    .reverse();
}

/** Whether the workout is still what it says it is without this step. */
function isSpare(step: CutStep, steps: CutStep[]): boolean {
  const { category, pattern } = step.move;
  if (category === 'strength') return steps.some((other) => other !== step && other.move.pattern === pattern);
  const index = steps.indexOf(step);
  const justBefore = steps.slice(Math.max(0, index - 2), index);
  return !justBefore.some((other) => other.move.pattern === 'backbend');
}

export const dropOptionalMove: Trim = (blocks) => {
  const optional = mainSteps(blocks).filter((step) => step.optional);
  return without(blocks, optional.pop());
};

export const dropSpareMove: Trim = (blocks) => {
  const steps = mainSteps(blocks);
  if (steps.length <= FEWEST_MOVES) return undefined;
  const spare = inOrderOfLeaving(blocks).find((step) => isSpare(step, steps));
  return without(blocks, spare);
};

export const dropAnyMove: Trim = (blocks) =>
  mainSteps(blocks).length > FEWEST_MOVES ? without(blocks, inOrderOfLeaving(blocks)[0]) : undefined;

export const dropRound: Trim = (blocks) => {
  const repeated = blocks.filter((block) => isMain(block) && block.rounds > 1);
  const longest = repeated.sort((a, b) => a.rounds - b.rounds).pop();
  return (
    longest && blocks.map((block) => (block === longest ? { ...block, rounds: block.rounds - 1 } : block))
  );
};

export const shortenRests: Trim = (blocks) => {
  const shorter = (sec: number): number => Math.max(SHORTEST_REST_SEC, sec - REST_STEP_SEC);
  const hasSlack = (block: CutBlock): boolean =>
    block.style === 'sets' && Math.max(block.lead, block.rest) > SHORTEST_REST_SEC;
  if (!blocks.some(hasSlack)) return undefined;
  return blocks.map((block) =>
    hasSlack(block) ? { ...block, lead: shorter(block.lead), rest: shorter(block.rest) } : block,
  );
};
