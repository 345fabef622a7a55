import type { CalendarDate } from '../calendar/date';
import { withLog, type WorkoutLog } from '../records/log';
import { currentSchedule, dayOn, daysOfWeek, weekStart } from './days';
import type { PlanDay, Schedule } from './plan';
import { withStatuses } from './statuses';

/** Her plans, oldest first, and her logs. */
export interface Training {
  plans: Schedule[];
  logs: WorkoutLog[];
}

export interface DayMatch {
  schedule: Schedule;
  day: PlanDay;
  /** It is not the planned video, so it counts only if she says so. */
  ask: boolean;
}

/** The day that a video counts for when she starts it on that date: the date's own, or an earlier one of its week. */
export function dayFor(
  plans: readonly Schedule[],
  videoId: string,
  date: CalendarDate,
  dayId?: string,
): DayMatch | undefined {
  const covering = plans.filter((each) => dayOn(each, date));
  const schedule = currentSchedule(covering) ?? covering.at(-1);
  const own = schedule && dayOn(schedule, date);
  if (!own) return undefined;

  const earlier = daysOfWeek(schedule, own.week).filter((day) => day.date < date);
  const planned = [own, ...earlier].filter((day) => day.videoId === videoId && day.status !== 'done');
  const day = planned.find(({ id }) => id === dayId) ?? planned[0];
  if (day) return { schedule, day, ask: false };
  return own.videoId && own.status !== 'done' ? { schedule, day: own, ask: true } : undefined;
}

function withDayUpdated({ plans, logs }: Training, dayId: string | undefined, today: CalendarDate): Training {
  if (dayId === undefined) return { plans, logs };
  const isTouched = ({ days }: Schedule): boolean => days.some(({ id }) => id === dayId);
  return { logs, plans: plans.map((each) => (isTouched(each) ? withStatuses(each, logs, today) : each)) };
}

export function withLogDeleted({ plans, logs }: Training, logId: string, today: CalendarDate): Training {
  const log = logs.find(({ id }) => id === logId);
  if (!log) return { plans, logs };
  return withDayUpdated({ plans, logs: logs.filter((each) => each !== log) }, log.planDayId, today);
}

function keepsItsDay(plans: readonly Schedule[], { planDayId, date }: WorkoutLog): boolean {
  if (planDayId === undefined) return false;
  return plans.some(({ plan, days }) =>
    days.some((day) => day.id === planDayId && day.date <= date && date < weekStart(plan, day.week + 1)),
  );
}

function withItsDay(plans: readonly Schedule[], log: WorkoutLog): WorkoutLog {
  if (keepsItsDay(plans, log)) return log;
  const match = dayFor(plans, log.videoId, log.date);
  return { ...log, planDayId: match?.ask === false ? match.day.id : undefined };
}

/** Saves a new or corrected log. It keeps its day while its date allows, and otherwise finds the one it fits. */
export function withLogSaved(training: Training, log: WorkoutLog, today: CalendarDate): Training {
  const { plans, logs } = withLogDeleted(training, log.id, today);
  const linked = withItsDay(plans, log);
  return withDayUpdated({ plans, logs: withLog(logs, linked) }, linked.planDayId, today);
}
