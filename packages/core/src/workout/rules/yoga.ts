import { YOGA_PHASES } from '../../catalogue/script';
import { FINAL_REST_SEC, isStillness } from '../thresholds';
import type { Layout, Rule } from './rule';

function* phases({ blocks, slots }: Layout): Iterable<string> {
  const order = blocks.map((block) => block.phase).filter((phase, index, all) => phase !== all[index - 1]);
  if (order.join() !== YOGA_PHASES.join()) yield `It does not run ${YOGA_PHASES.join(', ')}.`;
  const last = slots.at(-1)?.step;
  if (!last || !isStillness(last.move) || last.sec < FINAL_REST_SEC)
    yield `It does not end with ${FINAL_REST_SEC} s of rest.`;
}

function* counterposes({ slots }: Layout): Iterable<string> {
  const moves = slots.map((slot) => slot.step.move);
  for (const [index, move] of moves.entries()) {
    const isEased = moves.slice(index + 1, index + 3).some((next) => next.pattern === 'neutral');
    if (move.pattern === 'backbend' && !isEased) yield `No neutral pose follows ${move.name}.`;
  }
}

export const YOGA_RULES: Rule[] = [phases, counterposes];
