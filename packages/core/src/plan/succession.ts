import { DAYS_IN_WEEK, daysBetween, type CalendarDate } from '../calendar/date';
import type { Trainee } from '../profile/profile';
import { levelShiftAt } from './adapt';
import { blankDay, type Stamp } from './build';
import { currentSchedule } from './days';
import { withFirstDayJoined } from './first-day';
import { openWeek, paceOf, tenthsOfWeek } from './pace';
import { PLAN_WEEKS, TENTHS, type Pace, type Plan, type PlanDay, type Schedule } from './plan';
import { repaced } from './refit';
import type { Fitting } from './rules/brief';
import { weekAt } from './rules/candidate';

/** A replaced plan keeps the days that had passed, and any done before her clock went back, for her streak and her completion rate. */
export function retired({ plan, days }: Schedule, from: CalendarDate): Schedule {
  const passed = days.filter(({ date, status }) => date < from || (date > from && status === 'done'));
  return {
    plan: { ...plan, status: 'replaced' },
    days: passed.map((day) => (day.videoId && day.status === 'pending' ? { ...day, status: 'missed' } : day)),
  };
}

/** Her factor carries over. It was earned at one level, so another level starts from 1.0. */
function carriedPace(previous: Plan | undefined, trainee: Trainee, { fit }: Fitting): Pace {
  if (previous?.trainee.fitnessLevel !== trainee.fitnessLevel) {
    return { tenths: TENTHS.standard, levelShift: 0, reason: 'new_plan' };
  }
  const tenths = tenthsOfWeek(previous, openWeek(previous), fit);
  return {
    tenths,
    levelShift: levelShiftAt(tenths, trainee, paceOf(previous).levelShift > 0),
    reason: 'new_plan',
  };
}

/** Her plans, with a fresh one fitted to her and in place of any that she was following. */
export function withNewPlan(
  plans: readonly Schedule[],
  fresh: Schedule,
  profileId: string,
  fitting: Fitting,
): Schedule[] {
  const previous = currentSchedule(plans);
  const plan: Plan = {
    ...fresh.plan,
    profileId,
    paces: [carriedPace(previous?.plan, fresh.plan.trainee, fitting)],
  };
  // Only a clock that ran ahead can have marked days still to come as missed.
  const givesWay = (each: Schedule): boolean =>
    each.plan.status === 'active' ||
    each.days.some(({ date, status }) => date >= plan.startDate && status === 'missed');
  return [
    ...plans.map((each) => (givesWay(each) ? retired(each, plan.startDate) : each)),
    repaced(previous ? withFirstDayJoined(fresh, previous, fitting) : fresh, plan, fitting),
  ];
}

/**
 * The same plan from today, starting with the week in which she stopped and with her edits. The weeks that she
 * did come round again at the end. If she chose her weekdays, every workout stays on its own.
 */
export function pickedUp(schedule: Schedule, fromWeek: number, today: CalendarDate, stamp: Stamp): Schedule {
  const plan: Plan = { ...schedule.plan, ...stamp, startDate: today, paces: [paceOf(schedule.plan)] };
  const turn = plan.trainee.weekdays ? daysBetween(schedule.plan.startDate, today) : 0;

  const days = schedule.days.map((_, index): PlanDay => {
    const weeksIn = (fromWeek - 1 + weekAt(index) - 1) % PLAN_WEEKS;
    const source = schedule.days[weeksIn * DAYS_IN_WEEK + ((index + turn) % DAYS_IN_WEEK)];
    return { ...source, ...blankDay(plan, index), isRest: source?.isRest ?? true };
  });
  return { plan, days };
}
