import { sumOf } from '../numbers';
import type { Fit } from '../profile/fit';
import type { WorkoutLog } from '../records/log';
import { tallyOf, weekStart } from './days';
import { tenthsOfWeek } from './pace';
import { PLAN_WEEKS, type Schedule } from './plan';

interface Recap {
  done: number;
  planned: number;
  /** Of all that she did in those weeks, planned or not. */
  minutes: number;
  summary: string;
}

function summaryOf(done: number, stepsGained: number): string {
  if (done === 0) return 'Life gets busy. I’ll start your next plan gently, whenever you’re ready.';
  if (stepsGained > 0) return 'You can do more than you could four weeks ago. Your next plan builds on that.';
  if (stepsGained < 0) return 'Every workout counted. Your next plan starts a little lighter.';
  return 'You found a steady pace. Your next plan starts from there.';
}

/** How the four weeks went. */
export function recapOf({ plan, days }: Schedule, logs: readonly WorkoutLog[], fit: Fit): Recap {
  const end = weekStart(plan, PLAN_WEEKS + 1);
  const within = logs.filter(({ date }) => date >= plan.startDate && date < end);
  const { done, planned } = tallyOf(days);
  return {
    done,
    planned,
    minutes: Math.round(sumOf(within, ({ durationSec }) => durationSec) / 60),
    summary: summaryOf(done, tenthsOfWeek(plan, PLAN_WEEKS + 1, fit) - tenthsOfWeek(plan, 1, fit)),
  };
}
