import { clamp } from '../numbers';
import { HOLD_SEC } from '../workout/thresholds';
import { perSide, withBothSides } from '../workout/sides';
import { herMove, type CutBlock, type CutStep } from './cut-block';
import type { Targets } from './timeline';

const STANDARD_TENTHS = 10;
const EASIER_TODAY_STEPS = 2;

/** A baseline times the factor, rounded half up. */
export function scaled(baseline: number, tenths: number): number {
  return Math.max(1, Math.round((baseline * tenths) / STANDARD_TENTHS));
}

function atSets(block: CutBlock, targets: Targets, easedBy: number): CutBlock {
  const tenths = targets.tenths - easedBy;
  const targetFor = (baseline: number, given = scaled(baseline, targets.tenths)): number => {
    const easing = scaled(baseline, targets.tenths) - scaled(baseline, tenths);
    return Math.max(1, given - easing);
  };
  const reps = targetFor(block.reps ?? 1, targets.reps);
  const steps = block.steps.map((step): CutStep => {
    const move = herMove(step);
    const heldSec = clamp(scaled(holdBaseline(step), tenths), HOLD_SEC.min, HOLD_SEC.max);
    return { ...step, move, sec: withBothSides(move, move.repSec ? reps * move.repSec : heldSec) };
  });
  return { ...block, rounds: targetFor(block.rounds, targets.sets), reps, steps };
}

/** How long a hold lasts in this step of a set. Slow reps are no measure for a hold that replaces them. */
export function holdBaseline({ move, sec }: CutStep): number {
  return move.repSec ? HOLD_SEC.usual : perSide(move, sec);
}

/** Each step of the factor turns a tenth of the rest into work, so an interval keeps its length. */
function atPace(block: CutBlock, tenths: number): CutBlock {
  const shift = block.style === 'intervals' ? (tenths - STANDARD_TENTHS) * Math.floor(block.rest / 10) : 0;
  const steps = block.steps.map((step) => ({ ...step, move: herMove(step), sec: step.sec + shift }));
  return { ...block, rest: block.rest - shift, steps };
}

/** Times the slots afresh, for her own moves at the day's targets or, on an easier day, below them. */
export function atTargets(blocks: CutBlock[], given: Targets | undefined, easier: boolean): CutBlock[] {
  const targets = given ?? { tenths: STANDARD_TENTHS };
  const easedBy = easier ? EASIER_TODAY_STEPS : 0;
  return blocks.map((block) =>
    block.style === 'sets' ? atSets(block, targets, easedBy) : atPace(block, targets.tenths - easedBy),
  );
}
