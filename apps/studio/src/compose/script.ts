import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Script } from '@coach/core/catalogue/script';
import { leewaySec } from '@coach/core/cut/length';
import { scaled } from '@coach/core/cut/targets';
import { SHORTEST_REST_SEC } from '@coach/core/cut/trims';
import { TENTHS } from '@coach/core/plan/plan';
import { hashText, seededRandom } from '@coach/core/random';
import { mainMoves, type Block } from '@coach/core/workout/blocks';
import { workoutFaults } from '@coach/core/workout/faults';
import { lengthOf, slotsOf } from '@coach/core/workout/slots';
import { sequenceOf, sitTogether, tooAlike, type Outline } from './likeness';
import type { Order } from './orders';
import { byAppeal, movesAllowed } from './pool';

const TRIES = 1500;

/** Leaves out whatever has its default value, since the app carries every script. */
function scriptOf(blocks: Block[]): Script {
  return blocks.map(({ part, style, phase, rounds, reps, lead, rest, steps }) => {
    const optional = steps.filter((step) => step.optional).map((step) => step.move.id);
    return {
      part,
      style,
      ...(phase && { phase }),
      ...(rounds > 1 && { rounds }),
      ...(reps && { reps }),
      ...(lead > 0 && { lead }),
      ...(rest > 0 && { rest }),
      steps: steps.map(({ move, sec }) => [move.id, sec]),
      ...(optional.length > 0 && { optional }),
    };
  });
}

/** Whether it can play the highest targets within its length, and lose only optional moves. */
function hasRoomToGrow(blocks: Block[], durationSec: number): boolean {
  const grown = blocks.map((block) => {
    const { reps, rounds, steps } = block;
    if (!reps) return block;
    const growth = scaled(reps, TENTHS.max) / reps;
    const required = steps
      .filter((step) => !step.optional)
      .map((step) => ({ ...step, sec: growth * step.sec }));
    return {
      ...block,
      rounds: scaled(rounds, TENTHS.max),
      lead: SHORTEST_REST_SEC,
      rest: SHORTEST_REST_SEC,
      steps: required,
    };
  });
  return lengthOf(grown) <= durationSec + leewaySec(durationSec);
}

/** A workout must be what its card says: varied, of its level, and using the equipment it is named for. */
function brokenPromise(blocks: Block[], { recipe, level, durationSec }: Order): string | undefined {
  const moves = mainMoves(blocks);
  if (!moves.some((move) => move.level === level)) return `It has no ${level} move.`;
  const played = slotsOf(blocks).map((slot) => slot.step.move);
  if (played.some((move, index) => move === played[index + 1])) return 'It has a move twice running.';
  if (!hasRoomToGrow(blocks, durationSec)) return 'It has no room for higher targets.';
  const unused = recipe.equipment?.find((item) => !moves.some((move) => move.equipment.includes(item)));
  return unused && `It uses no ${unused}.`;
}

/** Drafts from the order's own seed until a draft obeys every rule and differs enough from the others. */
export function scriptFor(
  order: Order,
  others: readonly Outline[],
  moveById: ReadonlyMap<string, MoveFacts>,
): Script {
  const { id, recipe, level, durationSec } = order;
  const shelf = { category: recipe.category, level, durationSec };
  const neighbours = others.filter((other) => sitTogether(shelf, other));
  const allowed = movesAllowed(recipe, level, [...moveById.values()]);
  const random = seededRandom(hashText(id));

  let fault: string | undefined = 'Its moves cannot fill the time.';
  for (let tries = 0; tries < TRIES; tries++) {
    const blocks = recipe.draft({
      level,
      durationSec,
      random,
      strain: tries / TRIES,
      moves: byAppeal(allowed, recipe, random),
    });
    if (!blocks) continue;
    const draft = { ...shelf, script: scriptOf(blocks) };
    fault = workoutFaults(draft, moveById).at(0) ?? brokenPromise(blocks, order);
    if (fault) continue;
    const sequence = sequenceOf(draft);
    const isNew =
      !neighbours.some((other) => tooAlike(draft, other)) &&
      !others.some((other) => other.script.length === draft.script.length && sequenceOf(other) === sequence);
    if (isNew) return draft.script;
    fault = 'It is too like another workout.';
  }
  throw new Error(`No draft of ${id} would do. The last one's fault: ${fault}`);
}
