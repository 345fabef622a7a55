import { addDays, DAYS_IN_WEEK, daysBetween, weekdayOf, type CalendarDate } from '../calendar/date';
import { minutesOf } from '../calendar/minutes';
import { clamp, meanOf, sumOf } from '../numbers';
import type { WorkoutLog } from '../records/log';

export interface Week {
  start: CalendarDate;
  /** Of completed workouts. */
  minutes: number;
  /** The mean over every log, to a tenth. A week without a log has none. */
  effort: number | null;
}

/** The first day of the calendar week that holds `date`. */
export function startOfWeek(date: CalendarDate, firstWeekday: number): CalendarDate {
  return addDays(date, -((weekdayOf(date) - firstWeekday + DAYS_IN_WEEK) % DAYS_IN_WEEK));
}

/** A log can be dated tomorrow after a flight west. It then belongs to this week. */
const weeksAgo = (date: CalendarDate, thisWeek: CalendarDate): number =>
  Math.max(0, Math.ceil(daysBetween(date, thisWeek) / DAYS_IN_WEEK));

/** How many weeks her history spans, this one included. Logs run newest first. */
export function weeksOfHistory(logs: readonly WorkoutLog[], thisWeek: CalendarDate): number {
  return 1 + weeksAgo(logs.at(-1)?.date ?? thisWeek, thisWeek);
}

/** Up to `most` weeks that end with this one. The weeks before her first log are no part of her story. */
export function recentWeeks(logs: readonly WorkoutLog[], thisWeek: CalendarDate, most: number): Week[] {
  const count = clamp(weeksOfHistory(logs, thisWeek), 1, most);
  const first = addDays(thisWeek, -(count - 1) * DAYS_IN_WEEK);
  const logsByWeek = Array.from({ length: count }, (): WorkoutLog[] => []);
  for (const log of logs) {
    if (log.date < first) break;
    logsByWeek[count - 1 - weeksAgo(log.date, thisWeek)]?.push(log);
  }
  return logsByWeek.map((own, index) => {
    const effort = meanOf(own, (log) => log.effort);
    return {
      start: addDays(first, index * DAYS_IN_WEEK),
      // Rounded log by log, so that the week adds up to what her history shows.
      minutes: sumOf(own, (log) => (log.completed ? minutesOf(log) : 0)),
      effort: effort === null ? null : Math.round(effort * 10) / 10,
    };
  });
}
