import { daysBetween, localDate, type CalendarDate } from '../calendar/date';
import type { WorkoutLog } from '../records/log';
import { steppedPace, verdictOn } from './adapt';
import { currentSchedule, weekStart } from './days';
import { openWeek } from './pace';
import { PLAN_WEEKS, type Plan, type Schedule } from './plan';
import { refitted, refittedAfresh, repaced } from './refit';
import type { Fitting } from './rules/brief';
import { weekAt } from './rules/candidate';
import { withStatuses } from './statuses';
import { retired } from './succession';

/** Long enough to answer "How did it go?" the next morning, and no longer. */
const HOLD_MS = 12 * 3_600_000;

/** The date that the plan has reached. A workout under way at midnight holds its day, and so its week, open. */
export function planDate(now: Date, underWay: Pick<WorkoutLog, 'startedAt' | 'date'> | null): CalendarDate {
  const today = localDate(now);
  const isHeld =
    underWay && underWay.date < today && now.getTime() - Date.parse(underWay.startedAt) < HOLD_MS;
  return isHeld ? underWay.date : today;
}

function withWeekSettled(schedule: Schedule, logs: readonly WorkoutLog[], fitting: Fitting): Schedule {
  const week = openWeek(schedule.plan);
  const ended = withStatuses(schedule, logs, weekStart(schedule.plan, week + 1));
  const plan: Plan = {
    ...ended.plan,
    paces: [...ended.plan.paces, steppedPace(ended.plan, verdictOn(ended, logs), fitting.fit)],
    status: week === PLAN_WEEKS ? 'completed' : 'active',
  };
  return repaced(ended, plan, fitting);
}

/** Whether a week that has not ended was settled by a clock that ran ahead. Once she has trained past it, it stands. */
function isAheadOfHer({ plan }: Schedule, logs: readonly WorkoutLog[], today: CalendarDate): boolean {
  const reached = weekStart(plan, openWeek(plan));
  return plan.startDate <= today && today < reached && !logs.some(({ date }) => date >= reached);
}

function reopened({ plan, days }: Schedule, today: CalendarDate): Schedule {
  const [first, ...later] = plan.paces;
  const weeksEnded = weekAt(daysBetween(plan.startDate, today)) - 1;
  return { plan: { ...plan, status: 'active', paces: [first, ...later.slice(0, weeksEnded)] }, days };
}

/**
 * Brings a plan up to date: fits it to her, settles each ended week once and in order, and marks missed days.
 * Each week is settled as of its own end, so it makes no difference how often she opens the app.
 */
function settled(
  schedule: Schedule,
  logs: readonly WorkoutLog[],
  today: CalendarDate,
  fitting: Fitting,
): Schedule {
  if (isAheadOfHer(schedule, logs, today)) {
    return refittedAfresh(withStatuses(reopened(schedule, today), logs, today), fitting);
  }
  if (schedule.plan.status !== 'active') return schedule;
  if (today >= weekStart(schedule.plan, openWeek(schedule.plan) + 1)) {
    return settled(withWeekSettled(schedule, logs, fitting), logs, today, fitting);
  }
  return refitted(withStatuses(schedule, logs, today), fitting);
}

/** All her plans, up to date. A write that was cut short can leave two active plans, and then the newer one stays. */
export function plansSettled(
  plans: readonly Schedule[],
  logs: readonly WorkoutLog[],
  today: CalendarDate,
  fitting: Fitting,
): Schedule[] {
  const current = currentSchedule(plans);
  return plans.map((schedule) => {
    if (schedule === current) return settled(schedule, logs, today, fitting);
    return current && schedule.plan.status === 'active'
      ? retired(schedule, current.plan.startDate)
      : schedule;
  });
}
