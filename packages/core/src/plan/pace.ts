import { LEVELS, levelRank, type Level } from '../catalogue/terms';
import { scaled } from '../cut/targets';
import type { Targets } from '../cut/timeline';
import { clamp } from '../numbers';
import type { Fit } from '../profile/fit';
import { capsOf } from './caps';
import { mapDays } from './days';
import type { Pace, Plan, PlanDay, Schedule } from './plan';

/** The first week that is not settled yet. It is 5 once the plan is over. */
export const openWeek = (plan: Plan): number => plan.paces.length;

/** Weeks still to come go at the open week's pace until they get their own. */
export function paceOf(plan: Plan, week = openWeek(plan)): Pace {
  return plan.paces[Math.min(week, openWeek(plan)) - 1] ?? plan.paces[0];
}

export function withOpenPace(plan: Plan, pace: Pace): Plan {
  const paces: Plan['paces'] = [...plan.paces];
  paces[openWeek(plan) - 1] = pace;
  return { ...plan, paces };
}

/** Caps apply when a pace is read, so an answer ticked by mistake costs her nothing that she had earned. */
export function tenthsOfWeek(plan: Plan, week: number, fit: Fit): number {
  return Math.min(paceOf(plan, week).tenths, capsOf(fit).tenths);
}

export function shiftedLevel(level: Level, shift: number, cap: Level = 'advanced'): Level {
  return LEVELS[clamp(levelRank(level) + shift, 0, levelRank(cap))] ?? level;
}

export function levelOfWeek(plan: Plan, week: number, fit: Fit): Level {
  const { tenths, levelShift } = paceOf(plan, week);
  const caps = capsOf(fit);
  return shiftedLevel(plan.trainee.fitnessLevel, tenths > caps.tenths ? 0 : levelShift, caps.level);
}

function withTargets(day: PlanDay, tenths: number): PlanDay {
  const baseline = day.videoId ? day.baseline : undefined;
  const targetSets = baseline && scaled(baseline.sets, tenths);
  const targetReps = baseline && scaled(baseline.reps, tenths);
  return targetSets === day.targetSets && targetReps === day.targetReps
    ? day
    : { ...day, targetSets, targetReps };
}

/** Brings the factor, and the targets of every day that she can still do, into line with the open week's pace. */
export function retargeted(schedule: Schedule, fit: Fit): Schedule {
  const week = openWeek(schedule.plan);
  const tenths = tenthsOfWeek(schedule.plan, week, fit);
  const { plan, days } = schedule;
  const factored =
    plan.difficultyFactor === tenths / 10
      ? schedule
      : { plan: { ...plan, difficultyFactor: tenths / 10 }, days };
  return mapDays(factored, (day) =>
    day.week < week || day.status === 'done' ? day : withTargets(day, tenths),
  );
}

/** What the cut of a day's workout is to play. */
export function targetsOf(plan: Plan, day: PlanDay, fit: Fit): Targets {
  return { tenths: tenthsOfWeek(plan, day.week, fit), sets: day.targetSets, reps: day.targetReps };
}
