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

function withDaysUpdated(
  { plans, logs }: Training,
  dayIds: (string | undefined)[],
  today: CalendarDate,
): Training {
  const isTouched = ({ days }: Schedule): boolean => days.some(({ id }) => dayIds.includes(id));
  return { logs, plans: plans.map((each) => (isTouched(each) ? withStatuses(each, logs, today) : each)) };
}

export function withLogDeleted({ plans, logs }: Training, logId: string, today: CalendarDate): Training {
  const dayId = logs.find(({ id }) => id === logId)?.planDayId;
  return withDaysUpdated({ plans, logs: logs.filter(({ id }) => id !== logId) }, [dayId], today);
}

/** Saves a new or corrected log. It keeps its day while its date allows, and otherwise finds the one it fits. */
export function withLogSaved(training: Training, log: WorkoutLog, today: CalendarDate): Training {
  const { plans, logs } = withLogDeleted(training, log.id, today);
  const keepsItsDay = plans.some(({ plan, days }) =>
    days.some(
      (day) => day.id === log.planDayId && day.date <= log.date && log.date < weekStart(plan, day.week + 1),
    ),
  );
  const match = keepsItsDay ? undefined : dayFor(plans, log.videoId, log.date);
  const linked = keepsItsDay ? log : { ...log, planDayId: match?.ask === false ? match.day.id : undefined };
  return withDaysUpdated({ plans, logs: withLog(logs, linked) }, [linked.planDayId], today);
}
