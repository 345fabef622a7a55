import { clamp, meanOf } from '../numbers';
import type { Fit } from '../profile/fit';
import { AGE, type Trainee } from '../profile/profile';
import type { WorkoutLog } from '../records/log';
import { capsOf } from './caps';
import { countOf, daysOfWeek, weekStart } from './days';
import { openWeek, paceOf, shiftedLevel, tenthsOfWeek } from './pace';
import { TENTHS, type Pace, type Plan, type Reason, type Schedule } from './plan';

const RISE = { percentDone: 85, mostEffort: 6, leastDone: 2 };
const FALL = { percentDone: 50, leastEffort: 9 };

const STEPS: Partial<Record<Reason, number>> = {
  went_well: 1,
  her_choice: 1,
  missed_days: -1,
  felt_hard: -1,
};

/** One level up at the top factor and one down at the bottom. From 60 she is asked first. */
export function levelShiftAt(tenths: number, { age, fitnessLevel }: Trainee, agreedToRise: boolean): number {
  const mayRise = age < AGE.senior || agreedToRise;
  const shift = Number(tenths === TENTHS.max && mayRise) - Number(tenths === TENTHS.min);
  return shiftedLevel(fitnessLevel, shift) === fitnessLevel ? 0 : shift;
}

/** The open week's pace, moved by one step for that reason. */
export function steppedPace(plan: Plan, reason: Reason, fit: Fit): Pace {
  const tenths = clamp(
    tenthsOfWeek(plan, openWeek(plan), fit) + (STEPS[reason] ?? 0),
    TENTHS.min,
    capsOf(fit).tenths,
  );
  return { tenths, levelShift: levelShiftAt(tenths, plan.trainee, paceOf(plan).levelShift > 0), reason };
}

/** What the open week, now that it has ended, says about the next. */
export function verdictOn(schedule: Schedule, logs: readonly WorkoutLog[]): Reason {
  const week = openWeek(schedule.plan);
  const days = daysOfWeek(schedule, week);
  const done = countOf(days, 'done');
  const due = done + countOf(days, 'missed');
  if (due === 0) return 'too_little_to_tell';

  const [from, until] = [weekStart(schedule.plan, week), weekStart(schedule.plan, week + 1)];
  const effort = meanOf(
    logs.filter(({ date }) => date >= from && date < until),
    (log) => log.effort,
  );

  if (effort !== null && effort >= FALL.leastEffort) return 'felt_hard';
  if (100 * done < FALL.percentDone * due) return 'missed_days';
  const wentWell = effort !== null && effort <= RISE.mostEffort && 100 * done >= RISE.percentDone * due;
  if (!wentWell) return 'steady';
  return done >= RISE.leastDone ? 'went_well' : 'too_little_to_tell';
}
