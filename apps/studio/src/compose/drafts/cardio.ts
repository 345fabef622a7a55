import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Level } from '@coach/core/catalogue/terms';
import { shuffled } from '@coach/core/random';
import type { Block } from '@coach/core/workout/blocks';
import { isOnFloor } from '@coach/core/workout/posture';
import type { Brief, Draft } from '../recipe';
import { easySteps, warmUp, withCoolDown } from './bookends';
import { BREAK_SEC, mainSecOf, withBreaks } from './breaks';
import { inTurn, keptApart, movesFor, named, oneOf, type MoveTest } from './choose';

interface Cardio {
  style: 'steady' | 'intervals';
  /** The moves that it is about, which take turns with the others in every circuit. */
  accents?: MoveTest;
  /** Whether the last circuit is on the floor. */
  floorFinish?: boolean;
}

interface Shape {
  size: number;
  rounds: number;
}

/** Seconds of work and of rest. */
const PACES: Record<Cardio['style'], Record<Level, `${number}/${number}`[]>> = {
  steady: {
    beginner: ['30/0', '40/0', '45/0'],
    intermediate: ['40/0', '45/0', '60/0'],
    advanced: ['45/0', '60/0'],
  },
  intervals: {
    beginner: ['20/20', '30/30', '30/25', '30/20'],
    intermediate: ['30/20', '30/15', '40/20'],
    advanced: ['40/20', '40/15', '45/15', '50/20'],
  },
};

const SHAPES: Shape[] = [3, 4, 4, 5, 5, 6, 6].flatMap((size) => [2, 3].map((rounds) => ({ size, rounds })));
const TEN_MINUTE_SHAPES: Shape[] = [
  { size: 4, rounds: 2 },
  ...[6, 7, 8].map((size) => ({ size, rounds: 1 })),
];
const FINISH_ROUNDS = 2;

/** Not cardio by name, but they keep her pulse up between steps. */
const isBorrowed = named(
  'quarter_squat',
  'bodyweight_squat',
  'sumo_squat',
  'reverse_lunge',
  'arm_circles',
  'chair_upward_salute',
  'seated_knee_extension',
);

/** Circuits that together have as many turns as there is time for. */
function shapesFor(sec: number, turnSec: number, { durationSec, random }: Brief): Shape[] | undefined {
  const choices = durationSec <= 10 * 60 ? TEN_MINUTE_SHAPES : SHAPES;
  const shapes: Shape[] = [];
  for (let leftSec = sec; leftSec >= turnSec;) {
    const fitting = choices.filter(({ size, rounds }) => size * rounds * turnSec <= leftSec);
    if (fitting.length === 0) return undefined;
    const shape = oneOf(fitting, random);
    shapes.push(shape);
    leftSec -= shape.size * shape.rounds * turnSec + BREAK_SEC.min;
  }
  return shapes;
}

/** Gives the next few of the moves each time it is called, and starts again when they run out. */
function dealer(moves: MoveFacts[]): (count: number) => MoveFacts[] {
  let next = 0;
  return (count) => Array.from({ length: Math.min(count, moves.length) }, () => moves[next++ % moves.length]);
}

function circuitDealer(moves: MoveFacts[], brief: Brief, isAccent: MoveTest): (size: number) => MoveFacts[] {
  const { level, durationSec, strain } = brief;
  const steps = moves.filter((move) => !isAccent(move));
  // A short workout leaves some steps out, or it would be the twin of the next one.
  const variety = durationSec > 30 * 60 ? 13 : Math.min(10, steps.length * (0.62 - 0.3 * strain));
  const nextAccents = dealer(moves.filter(isAccent));
  const nextSteps = dealer(shuffled(steps.slice(0, Math.max(5, variety)), brief.random));
  return (size) => {
    const accents = nextAccents(Math.floor(size * (level === 'intermediate' ? 0.4 : 0.5)));
    return inTurn(
      keptApart(nextSteps(size - accents.length), (move) => move.pattern),
      accents,
    );
  };
}

/** Circuits of a few moves, each gone round two or three times, with a break for water between them. */
export function cardio({ style, accents = () => false, floorFinish }: Cardio): Draft {
  return (brief) => {
    const [sec, rest] = oneOf(PACES[style][brief.level], brief.random).split('/').map(Number);
    // Arm circles can fill a gap in steady work, but only a beginner needs a rest after them.
    const isEffort = style === 'intervals' && brief.level !== 'beginner';
    const serves: MoveTest = (move) => isBorrowed(move) && !(isEffort && move.pattern === 'mobility');
    const moves = movesFor(brief, 'main', (move) => move.category === 'cardio' || serves(move));
    const finish = floorFinish ? moves.filter(isOnFloor) : [];
    const mainSec = mainSecOf(brief.durationSec);
    const shapes = shapesFor(
      mainSec + rest - FINISH_ROUNDS * finish.length * (sec + rest),
      sec + rest,
      brief,
    );
    if (!shapes) return undefined;

    const blockOf = (circuit: MoveFacts[], rounds: number): Block => {
      return { part: 'main', style, rounds, lead: 0, rest, steps: circuit.map((move) => ({ move, sec })) };
    };
    const upright = moves.filter(
      (move) => !isOnFloor(move) && (style === 'intervals' || move.position !== 'mixed'),
    );
    const nextCircuit = circuitDealer(upright, brief, accents);
    const circuits = shapes.map(({ size, rounds }) => blockOf(nextCircuit(size), rounds));
    const main = withBreaks(floorFinish ? [...circuits, blockOf(finish, FINISH_ROUNDS)] : circuits, mainSec);
    if (!main) return undefined;
    const blocks = [...warmUp(brief, ['upper', 'lower', 'core']), ...main];
    return withCoolDown(blocks, brief, ['lower', 'upper'], easySteps(brief).at(-1));
  };
}
