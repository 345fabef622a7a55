import type { MoveFacts, Pattern } from '@coach/core/catalogue/move';
import type { Level } from '@coach/core/catalogue/terms';
import { regionsOf, type Region } from '@coach/core/catalogue/traits';
import { sumOf } from '@coach/core/numbers';
import type { Block, Step } from '@coach/core/workout/blocks';
import { isOnFloor } from '@coach/core/workout/posture';
import { patternsFor } from '@coach/core/workout/rules/strength';
import { hasTwoSides, withBothSides } from '@coach/core/workout/sides';
import { BASELINE_REPS, BIG_PATTERNS, MOST, OPTIONAL_SHARE } from '@coach/core/workout/thresholds';
import type { Brief, Draft } from '../recipe';
import { warmUp, withCoolDown } from './bookends';
import { mainSecOf, withBreaks } from './breaks';
import { keptApart, movesFor, oneOf } from './choose';

const RESTS = [20, 25, 30];
const HOLDS: Record<Level, number> = { beginner: 30, intermediate: 30, advanced: 40 };
const MOST_IN_CIRCUIT = 5;

interface Strength {
  regions: Region[];
  /** Patterns that it always has, besides those that its regions call for. */
  also?: Pattern[];
  /** The patterns that fill the remaining time, in turn. */
  extras: Pattern[];
}

interface Dose {
  sets: number;
  reps: number;
  rest: number;
}

const requiredBy = ({ regions, also = [] }: Strength): Pattern[] => [...patternsFor(regions), ...also];

function stepOf(move: MoveFacts, reps: number, level: Level): Step {
  const holdSec = HOLDS[level] - (hasTwoSides(move) ? 10 : 0);
  return { move, sec: withBothSides(move, move.repSec ? reps * move.repSec : holdSec) };
}

/** One move of each required pattern, then extras until the time is full. A move returns only when none is new. */
function stepsFor(brief: Brief, moves: MoveFacts[], plan: Strength, { sets, reps, rest }: Dose): Step[] {
  const required = requiredBy(plan);
  const mayReturn = sets > 1 && 2 * sets <= MOST[brief.level].setsInAll;
  const unused = mayReturn ? [...moves, ...moves] : [...moves];
  const roundSec = mainSecOf(brief.durationSec) / sets;
  const secOf = (some: Step[]): number => sumOf(some, (step) => step.sec + rest);

  const steps: Step[] = [];
  for (const pattern of [...required, ...unused.flatMap(() => plan.extras)]) {
    const index = unused.findIndex((move) => move.pattern === pattern);
    if (index < 0) continue;
    const step = stepOf(unused[index], reps, brief.level);
    if (secOf([...steps, step]) > roundSec) continue;
    steps.push(step);
    unused.splice(index, 1);
  }
  if (required.some((pattern, index) => steps.at(index)?.move.pattern !== pattern)) return [];

  for (const step of steps.slice(required.length).reverse()) {
    step.optional = secOf(steps.filter((other) => other.optional)) < (OPTIONAL_SHARE.min + 0.04) * roundSec;
  }
  return steps;
}

/** Deals the steps out so that each circuit has a mix of patterns, big moves first. */
function circuitsOf(steps: Step[], sets: number): Step[][] {
  const order = [...BIG_PATTERNS, 'accessory', 'balance', 'core', 'pelvic_floor'];
  const sorted = steps.toSorted(
    (a, b) =>
      order.indexOf(a.move.pattern) - order.indexOf(b.move.pattern) ||
      firstTurn(a, steps) - firstTurn(b, steps),
  );
  const someReturn = steps.some((step, index) => firstTurn(step, steps) !== index);
  const count = Math.max(
    someReturn ? 2 : 0,
    Math.ceil(steps.length / (sets === 1 ? 2 * MOST_IN_CIRCUIT : MOST_IN_CIRCUIT)),
  );
  return Array.from({ length: count }, (_, circuit) => {
    const dealt = keptApart(
      sorted.filter((_, index) => index % count === circuit),
      (step) => step.move.pattern,
    );
    const big = dealt.filter((step) => BIG_PATTERNS.includes(step.move.pattern));
    return [...big, ...dealt.filter((step) => !big.includes(step))];
  });
}

const firstTurn = (step: Step, steps: Step[]): number => steps.findIndex((other) => other.move === step.move);

function mainPart(brief: Brief, moves: MoveFacts[], plan: Strength, dose: Dose): Block[] | undefined {
  const { sets: rounds, reps, rest } = dose;
  const all = stepsFor(brief, moves, plan, dose);
  const floor = all.filter((step) => isOnFloor(step.move));
  const upright = all.filter((step) => !floor.includes(step));
  const circuits = [...circuitsOf(upright, rounds), ...circuitsOf(floor, rounds)];
  if (all.length === 0 || (rounds > 1 && circuits.some((steps) => steps.length < 2))) return undefined;
  const blocks = circuits.map((steps): Block => ({
    part: 'main',
    style: 'sets',
    rounds,
    reps,
    lead: 0,
    rest,
    steps,
  }));
  return withBreaks(blocks, mainSecOf(brief.durationSec));
}

/** Six required moves leave no room for a second set in twenty minutes. */
function setsFor({ level, durationSec, random }: Brief, plan: Strength): number {
  const minutes = durationSec / 60;
  if (minutes <= 20) return minutes <= 10 || requiredBy(plan).length >= 6 ? 1 : 2;
  return Math.min(
    MOST[level].setsInBlock,
    oneOf(minutes < 50 ? [2, 3, 3, 3, 3, 3] : [2, 3, 3, 4, 4, 4], random),
  );
}

/** Standing circuits and then floor circuits, so that she gets down only once. */
export function strength(plan: Strength): Draft {
  const trains = (move: MoveFacts): boolean =>
    move.category === 'strength' && regionsOf([move]).every((region) => plan.regions.includes(region));
  return (brief) => {
    const reps = oneOf([BASELINE_REPS.min, BASELINE_REPS.max], brief.random);
    const dose = { sets: setsFor(brief, plan), reps, rest: oneOf(RESTS, brief.random) };
    const main = mainPart(brief, movesFor(brief, 'main', trains), plan, dose);
    if (!main) return undefined;
    const isInMain = (move: MoveFacts): boolean =>
      main.some(({ steps }) => steps.some((step) => step.move === move));
    const rehearsal = movesFor(brief, 'warmup', (move) => trains(move) && !isInMain(move));
    return withCoolDown([...warmUp(brief, plan.regions, rehearsal), ...main], brief, plan.regions);
  };
}
