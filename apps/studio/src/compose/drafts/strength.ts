import type { MoveFacts, Pattern } from '@coach/core/catalogue/move';
import type { Level } from '@coach/core/catalogue/terms';
import { regionsOf, type Region } from '@coach/core/catalogue/traits';
import { sumOf } from '@coach/core/numbers';
import { shuffled } from '@coach/core/random';
import { movesIn, type Block, type Step } from '@coach/core/workout/blocks';
import { patternsFor } from '@coach/core/workout/rules/strength';
import { hasTwoSides, withBothSides } from '@coach/core/workout/sides';
import { BASELINE_REPS, MOST } from '@coach/core/workout/thresholds';
import type { Brief, Draft } from '../recipe';
import { warmUp, withCoolDown } from './bookends';
import { mainSecOf, withBreaks } from './breaks';
import { movesFor, oneOf } from './choose';
import { circuitsOf } from './circuits';

const RESTS = [20, 25, 30];
const LONGEST_REST_SEC = 40;
/** Marking stops just past this, which comes to about a third. */
const LEAST_OPTIONAL_SHARE = 0.29;
const ANOTHER_SET_FROM_MINUTES = [15, 25, 50];
const HOLDS: Record<Level, number> = { beginner: 30, intermediate: 30, advanced: 40 };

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

  const extras = brief.strain < 0.05 ? plan.extras : shuffled(plan.extras, brief.random);
  const steps: Step[] = [];
  for (const pattern of [...required, ...unused.flatMap(() => extras)]) {
    const index = unused.findIndex((move) => move.pattern === pattern);
    if (index < 0) continue;
    const step = stepOf(unused[index], reps, brief.level);
    if (secOf([...steps, step]) > roundSec) continue;
    steps.push(step);
    unused.splice(index, 1);
  }
  if (required.some((pattern, index) => steps.at(index)?.move.pattern !== pattern)) return [];

  for (const step of steps.slice(required.length).reverse()) {
    step.optional = secOf(steps.filter((other) => other.optional)) < LEAST_OPTIONAL_SHARE * roundSec;
  }
  return steps;
}

function mainPart(brief: Brief, moves: MoveFacts[], plan: Strength, dose: Dose): Block[] | undefined {
  const { sets: rounds, reps } = dose;
  const all = stepsFor(brief, moves, plan, dose);
  const circuits = circuitsOf(all, rounds);
  if (all.length === 0 || (rounds > 1 && circuits.some((steps) => steps.length < 2))) return undefined;
  for (let rest = dose.rest; rest <= LONGEST_REST_SEC; rest++) {
    const blocks = circuits.map((steps): Block => ({
      part: 'main',
      style: 'sets',
      rounds,
      reps,
      lead: 0,
      rest,
      steps,
    }));
    const main = withBreaks(blocks, mainSecOf(brief.durationSec));
    if (main) return main;
  }
  return undefined;
}

/** Fewer sets of more moves when the usual number will not fit, as six required moves do not in twenty minutes. */
function setsFor({ level, durationSec, strain }: Brief): number {
  const usual = 1 + ANOTHER_SET_FROM_MINUTES.filter((minutes) => durationSec >= 60 * minutes).length;
  return Math.max(1, Math.min(usual, MOST[level].setsInBlock) - Math.floor(strain / 0.4));
}

export function strength(plan: Strength): Draft {
  const trains = (move: MoveFacts): boolean =>
    move.category === 'strength' && regionsOf([move]).every((region) => plan.regions.includes(region));
  return (brief) => {
    const reps = oneOf([BASELINE_REPS.min, BASELINE_REPS.max], brief.random);
    const dose = { sets: setsFor(brief), reps, rest: oneOf(RESTS, brief.random) };
    const main = mainPart(brief, movesFor(brief, 'main', trains), plan, dose);
    if (!main) return undefined;
    const rehearsal = movesFor(brief, 'warmup', (move) => trains(move) && !movesIn(main).includes(move));
    return withCoolDown([...warmUp(brief, plan.regions, rehearsal), ...main], brief, plan.regions);
  };
}
