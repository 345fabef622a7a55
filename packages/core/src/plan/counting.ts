import type { CalendarDate } from '../calendar/date';
import { withLog, type WorkoutLog } from '../records/log';
import { dayOn, daysOfWeek } from './days';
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

/** The days that a workout on that date could count for: its own, then the earlier ones of its week. */
function daysWithinReach(plans: readonly Schedule[], date: CalendarDate): Omit<DayMatch, 'ask'>[] {
  const schedule = plans.filter((each) => each.plan.startDate <= date && dayOn(each, date)).at(-1);
  const own = schedule && dayOn(schedule, date);
  if (!own) return [];
  const earlier = daysOfWeek(schedule, own.week).filter((day) => day.date < date);
  return [own, ...earlier].filter((day) => day.videoId).map((day) => ({ schedule, day }));
}

/** The day that a video counts for when she starts it on that date, however she reached it. */
export function dayFor(
  plans: readonly Schedule[],
  videoId: string,
  date: CalendarDate,
  dayId?: string,
): DayMatch | undefined {
  const open = daysWithinReach(plans, date).filter(({ day }) => day.status !== 'done');
  const planned = open.filter(({ day }) => day.videoId === videoId);
  const match = planned.find(({ day }) => day.id === dayId) ?? planned[0];
  if (match) return { ...match, ask: false };

  const own = open.find(({ day }) => day.date === date);
  return own && { ...own, ask: true };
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
  const keepsItsDay = daysWithinReach(plans, log.date).some(({ day }) => day.id === log.planDayId);
  const match = keepsItsDay ? undefined : dayFor(plans, log.videoId, log.date);
  const linked = keepsItsDay ? log : { ...log, planDayId: match?.ask === false ? match.day.id : undefined };
  return withDaysUpdated({ plans, logs: withLog(logs, linked) }, [linked.planDayId], today);
}
