import type { Pattern } from '@coach/core/catalogue/move';
import type { Step } from '@coach/core/workout/blocks';
import { isOnFloor } from '@coach/core/workout/posture';
import { BIG_PATTERNS, isBig } from '@coach/core/workout/thresholds';
import { keptApart } from './choose';

const ORDER: Pattern[] = [...BIG_PATTERNS, 'accessory', 'balance', 'core', 'pelvic_floor'];

/** Sorted by pattern and dealt like cards, each circuit gets a mix and a move that returns lands in another. */
function dealt(steps: Step[], mostInCircuit: number): Step[][] {
  const moves = [...new Set(steps.map((step) => step.move))];
  const sorted = moves
    .sort((a, b) => ORDER.indexOf(a.pattern) - ORDER.indexOf(b.pattern))
    .flatMap((move) => steps.filter((step) => step.move === move));
  const count = Math.max(Math.ceil(steps.length / mostInCircuit), moves.length < steps.length ? 2 : 0);
  return Array.from({ length: count }, (_, circuit) => {
    const hand = sorted.filter((_, index) => index % count === circuit);
    return [
      ...keptApart(
        hand.filter(({ move }) => isBig(move)),
        (step) => step.move.pattern,
      ),
      ...hand.filter(({ move }) => !isBig(move)),
    ];
  });
}

/** Standing circuits and then floor circuits, so that she gets down only once. Big moves lead each. */
export function circuitsOf(steps: Step[], sets: number): Step[][] {
  const floor = steps.filter((step) => isOnFloor(step.move));
  const upright = steps.filter((step) => !floor.includes(step));
  return [upright, floor].flatMap((some) => dealt(some, sets === 1 ? 10 : 5));
}
