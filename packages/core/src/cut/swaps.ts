import type { Move } from '../catalogue/move';
import { isMain, movesIn, type Block } from '../workout/blocks';
import { isOnFloor } from '../workout/posture';
import { isStillness } from '../workout/thresholds';
import { herMove, type CutBlock, type CutStep } from './cut-block';
import type { Repertoire } from './repertoire';
import { replacementFor, type Place } from './replacement';
import type { Swap } from './timeline';

function swapped(step: CutStep, to: Move, { obstacles }: Repertoire): CutStep {
  const from = step.swap?.from ?? step.move;
  return to === from ? step : { ...step, swap: { from, to, reason: obstacles.get(from) ?? 'easier' } };
}

/** A cool-down is no easier for getting up off the floor, or for lying down to rest halfway through. */
function easierIn(block: Block, move: Move, { easier }: Repertoire): Move[] {
  const keepsItsPlace = (version: Move): boolean =>
    isMain(block) || (isOnFloor(version) === isOnFloor(move) && version.pattern !== 'rest');
  return easier.get(move)?.filter(keepsItsPlace) ?? [];
}

function easedToday(move: Move, place: Place, repertoire: Repertoire): Move {
  const versions = easierIn(place.block, move, repertoire);
  const fresh = versions.find((version) => !place.inBlock.has(version));
  if (fresh) return fresh;
  // Most beginner steps ease to a march. They stay once it is in the block, or she would do nothing else.
  const mayStay = move.level === 'beginner' && !place.inBlock.has(move);
  return mayStay || !versions[0] ? move : replacementFor(versions[0], place, repertoire);
}

/** Whether nothing in the last moves of a workout keeps her on the floor. */
function mayGetUp(lastMoves: Move[], { obstacles }: Repertoire): boolean {
  return lastMoves.filter(isOnFloor).every((move) => obstacles.get(move) && !isStillness(move));
}

/** When the floor stretches that suit her run out, a cool-down ends standing and does not repeat them. */
function onTheWayUp(original: Move, place: Place, repertoire: Repertoire): Move {
  const move = replacementFor(original, place, repertoire);
  const [previous] = place.neighbours;
  return place.inBlock.has(move) || (previous && !isOnFloor(previous))
    ? replacementFor(original, { ...place, mustBeOnFloor: false }, repertoire)
    : move;
}

const goesUpAndDown = (steps: CutStep[]): boolean => new Set(steps.map(herMove).map(isOnFloor)).size > 1;

/** Eases the moves if she asked for that, and then replaces whatever is ruled out for her. */
export function withHerMoves(
  blocks: CutBlock[],
  repertoire: Repertoire,
  { easier, keepsSlots }: { easier: boolean; keepsSlots: boolean },
): CutBlock[] {
  const inWorkout = new Set(movesIn(blocks));

  function herSteps(block: CutBlock, mustBeOnFloor?: boolean): CutStep[] {
    const moves = block.steps.map(herMove);
    const inBlock = new Set(
      moves.filter((move) => !easier || easierIn(block, move, repertoire).length === 0),
    );
    return block.steps.map((step, index) => {
      const neighbours = [index - 1, index + 1].map((at) =>
        block.rounds > 1 ? moves.at(at % moves.length) : moves[at],
      );
      const place = { block, sec: step.sec, mustBeOnFloor, neighbours, inBlock, inWorkout };
      const eased = easier ? easedToday(step.move, place, repertoire) : step.move;
      const replace =
        block === blocks.at(-1) && mayGetUp(moves.slice(index), repertoire) ? onTheWayUp : replacementFor;
      const move = repertoire.obstacles.get(eased) ? replace(eased, place, repertoire) : eased;
      moves[index] = move;
      inBlock.add(move);
      return swapped(step, move, repertoire);
    });
  }

  return blocks.map((block) => {
    if (!easier && !block.steps.some((step) => repertoire.obstacles.get(step.move))) return block;
    let steps = herSteps(block);
    // Where moves cannot be reordered, a circuit is all standing or all floor: never a climb in every round.
    for (const onFloor of keepsSlots && isMain(block) ? [false, true] : []) {
      if (goesUpAndDown(steps)) steps = herSteps(block, onFloor);
    }
    for (const step of steps) inWorkout.add(herMove(step));
    return { ...block, steps };
  });
}

/** Answers a tap on Easier in the Player, wherever that move comes. */
export function withMoveEased(blocks: CutBlock[], moveId: string, repertoire: Repertoire): CutBlock[] {
  const eased = (step: CutStep): CutStep => {
    const easier = herMove(step).id === moveId && repertoire.easier.get(herMove(step))?.[0];
    return easier ? swapped(step, easier, repertoire) : step;
  };
  return blocks.map((block) => ({ ...block, steps: block.steps.map(eased) }));
}

/** Each different swap once, in order. */
export function swapsIn(blocks: CutBlock[]): Swap[] {
  const swaps: Swap[] = [];
  for (const { steps } of blocks) {
    for (const { swap } of steps) {
      if (swap && !swaps.some(({ from, to }) => from === swap.from && to === swap.to)) swaps.push(swap);
    }
  }
  return swaps;
}
