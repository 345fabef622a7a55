import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Level } from '@coach/core/catalogue/terms';
import { sumOf } from '@coach/core/numbers';
import type { Block } from '@coach/core/workout/blocks';
import { isOnFloor } from '@coach/core/workout/posture';
import { MOST } from '@coach/core/workout/thresholds';
import type { Brief, Draft } from '../recipe';
import { easySteps, warmUp, withCoolDown } from './bookends';
import { mainSecOf, withBreaks } from './breaks';
import { inTurn, keptApart, movesFor, oneOf, type MoveTest } from './choose';

type Pace = [workSec: number, restSec: number];

const PACES: Record<Cardio['style'], Record<Level, Pace[]>> = {
  steady: {
    beginner: [
      [30, 0],
      [40, 0],
      [45, 0],
    ],
    intermediate: [
      [40, 0],
      [45, 0],
      [60, 0],
    ],
    advanced: [
      [45, 0],
      [60, 0],
    ],
  },
  intervals: {
    beginner: [
      [20, 20],
      [30, 30],
      [30, 20],
    ],
    intermediate: [
      [30, 20],
      [30, 15],
      [40, 20],
    ],
    advanced: [
      [40, 20],
      [30, 15],
      [45, 15],
      [50, 20],
    ],
  },
};
const SHAPES: Shape[] = [3, 4, 5, 6].flatMap((size) => [2, 3].map((rounds) => ({ size, rounds })));
const SINGLE_ROUNDS: Shape[] = [6, 7, 8].map((size) => ({ size, rounds: 1 }));
const BREAK_SEC = 15;
const MOST_STEPS = 14;

interface Cardio {
  style: 'steady' | 'intervals';
  /** Moves of other categories that keep her pulse up. */
  borrows?: MoveTest;
  /** Whether the last circuit is on the floor. */
  floorFinish?: boolean;
}

/** Gives the next few of the moves each time it is called, and starts again when they run out. */
function dealer(moves: MoveFacts[]): (count: number) => MoveFacts[] {
  let next = 0;
  return (count) => Array.from({ length: Math.min(count, moves.length) }, () => moves[next++ % moves.length]);
}

interface Shape {
  size: number;
  rounds: number;
}

/** Circuits that together have about as many turns as there is time for. */
function shapesFor(
  [sec, rest]: Pace,
  { durationSec, random }: Brief,
  finisher: Shape[],
): Shape[] | undefined {
  const turnSec = sec + rest;
  const choices = durationSec <= 10 * 60 ? SINGLE_ROUNDS : SHAPES;
  const shapes: Shape[] = [];
  let leftSec =
    mainSecOf(durationSec) +
    rest -
    sumOf(finisher, ({ size, rounds }) => size * rounds * turnSec + BREAK_SEC);
  while (leftSec >= turnSec) {
    const fitting = choices.filter(({ size, rounds }) => size * rounds * turnSec <= leftSec);
    if (fitting.length === 0) return undefined;
    const shape = oneOf(fitting, random);
    shapes.push(shape);
    leftSec -= shape.size * shape.rounds * turnSec + BREAK_SEC;
  }
  return shapes;
}

function dealerOfCircuits(
  moves: MoveFacts[],
  { level, durationSec, random }: Brief,
): (size: number) => MoveFacts[] {
  const steps = moves.filter((move) => move.impact !== 'high');
  // A short workout leaves some steps out, or it would be the twin of the next one.
  const variety = durationSec <= 30 * 60 ? oneOf([6, 7, 8, 9, 10, 11, 12], random) : MOST_STEPS;
  const nextJumps = dealer(moves.filter((move) => move.impact === 'high'));
  const nextSteps = dealer(keptApart(steps.slice(0, variety), (move) => move.pattern));
  return (size) => {
    const high = nextJumps(Math.floor(size * Math.min(0.5, MOST[level].highImpactShare)));
    return inTurn(
      keptApart(nextSteps(size - high.length), (move) => move.pattern),
      high,
    );
  };
}

/** Circuits of a few moves, each gone round two or three times, with a break for water between them. */
export function cardio({ style, borrows, floorFinish }: Cardio): Draft {
  return (brief) => {
    const [sec, rest] = oneOf(PACES[style][brief.level], brief.random);
    const moves = movesFor(brief, 'main', (move) => move.category === 'cardio' || (borrows?.(move) ?? false));
    const floor = moves.filter(isOnFloor);
    const shapes = shapesFor([sec, rest], brief, floorFinish ? [{ size: floor.length, rounds: 2 }] : []);
    if (!shapes) return undefined;

    const blockOf = (circuit: MoveFacts[], rounds: number): Block => {
      return { part: 'main', style, rounds, lead: 0, rest, steps: circuit.map((move) => ({ move, sec })) };
    };
    const upright = moves.filter(
      (move) => !isOnFloor(move) && (style === 'intervals' || move.position !== 'mixed'),
    );
    const nextCircuit = dealerOfCircuits(upright, brief);
    const circuits = shapes.map(({ size, rounds }) => blockOf(nextCircuit(size), rounds));
    if (floorFinish) circuits.push(blockOf(floor, 2));
    const main = withBreaks(circuits, mainSecOf(brief.durationSec));
    if (!main) return undefined;
    const blocks = [...warmUp(brief, ['upper', 'lower']), ...main];
    return withCoolDown(blocks, brief, ['lower', 'upper'], easySteps(brief).at(-1));
  };
}
