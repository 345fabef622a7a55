import type { Move } from '../catalogue/move';
import { isMain, movesIn, type Block } from '../workout/blocks';
import { isOnFloor } from '../workout/posture';
import { isStillness } from '../workout/thresholds';
import { herMove, type CutBlock, type CutStep } from './cut-block';
import type { Repertoire } from './repertoire';
import { isRushed, replacementFor, unrepeated, type Place } from './replacement';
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

/** When the floor stretches that suit her run out, a cool-down ends standing, with none repeated or rushed. */
function onTheWayUp(original: Move, place: Place, repertoire: Repertoire): Move {
  const move = replacementFor(original, place, repertoire);
  const hasRunOut = place.inBlock.has(move) || move === place.previous || isRushed(move, place);
  return hasRunOut || (place.previous && !isOnFloor(place.previous))
    ? replacementFor(original, { ...place, mustBeOnFloor: false }, repertoire)
    : move;
}

/** Whether the pose between these is the last chance of a neutral one within two of a backbend. */
function needsNeutral(before: Move[], next: Move | undefined): boolean {
  const previous = before.at(-1)?.pattern;
  if (before.at(-2)?.pattern === 'backbend' && previous !== 'neutral') return true;
  return previous === 'backbend' && next?.pattern !== 'neutral';
}

const isDown = (step: CutStep): boolean => isOnFloor(herMove(step));
const goesUpAndDown = (steps: CutStep[]): boolean => steps.some(isDown) && !steps.every(isDown);

/** Eases the moves if she asked for that, and then replaces whatever is ruled out for her. */
export function withHerMoves(
  blocks: CutBlock[],
  repertoire: Repertoire,
  { easier, keepsSlots }: { easier: boolean; keepsSlots: boolean },
): CutBlock[] {
  const inWorkout = new Set(movesIn(blocks));
  const mayChange = (step: CutStep): boolean => easier || repertoire.obstacles.get(step.move) !== undefined;
  const chosen: Move[] = [];

  function herSteps(block: CutBlock, mustBeOnFloor?: boolean): CutStep[] {
    const moves = block.steps.map(herMove);
    const afterBlock = blocks[blocks.indexOf(block) + 1]?.steps[0]?.move;
    const inBlock = new Set(
      moves.filter((move) => !easier || easierIn(block, move, repertoire).length === 0),
    );

    function placeAt(index: number, sec: number): Place {
      const before = chosen.slice(-2).concat(moves.slice(0, index));
      const previous = before.at(-1);
      const next = moves[index + 1] ?? afterBlock;
      const neighbours = [previous, next];
      if (block.rounds > 1) neighbours.push(moves.at(index - 1), moves[(index + 1) % moves.length]);
      const mustBeNeutral = needsNeutral(before, next);
      return { block, sec, mustBeOnFloor, previous, mustBeNeutral, neighbours, inBlock, inWorkout };
    }

    return block.steps.map((step, index) => {
      if (!mayChange(step)) return step;
      const place = placeAt(index, step.sec);
      const eased = easier ? easedToday(step.move, place, repertoire) : step.move;
      const replace = !afterBlock && mayGetUp(moves.slice(index), repertoire) ? onTheWayUp : replacementFor;
      const move = repertoire.obstacles.get(eased)
        ? unrepeated(replace(eased, place, repertoire), place, repertoire)
        : eased;
      moves[index] = move;
      inBlock.add(move);
      return swapped(step, move, repertoire);
    });
  }

  /** Where moves cannot be reordered, a circuit is all standing or all floor, and once down she stays down. */
  function stepsOnOneLevel(block: CutBlock): CutStep[] {
    const last = chosen.at(-1);
    if (last && isOnFloor(last) && block.steps.every(isDown)) return herSteps(block, true);
    let steps = herSteps(block);
    for (const onFloor of [false, true]) {
      if (goesUpAndDown(steps)) steps = herSteps(block, onFloor);
    }
    return steps;
  }

  return blocks.map((block) => {
    let { steps } = block;
    if (steps.some(mayChange)) steps = keepsSlots && isMain(block) ? stepsOnOneLevel(block) : herSteps(block);
    for (const step of steps) {
      chosen.push(herMove(step));
      if (step.swap) inWorkout.add(step.swap.to);
    }
    return steps === block.steps ? block : { ...block, steps };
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
