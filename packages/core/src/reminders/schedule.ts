import { addDays, localDate, weekdayOf, type CalendarDate } from '../calendar/date';
import type { Records } from '../records/records';
import type { Reminder } from '../records/reminder';

/** iOS keeps 64 pending notifications and drops any more without a word. */
const MOST_PENDING = 60;

/** A one-off notification. A repeating one could not skip a day that she has already done. */
export interface DatedReminder {
  /** Follows from the instant, so a new time or time zone makes a new notification. */
  id: string;
  date: CalendarDate;
  time: string;
  /** Milliseconds since the epoch. */
  at: number;
}

/** It names no workout: a title on her lock screen could tell anyone that she is pregnant. */
export const REMINDER_TEXT = { title: 'Time to move', body: 'Your workout is ready when you are.' };

/**
 * The dates from `today` on that need no reminder. Where a workout is planned, only that workout
 * settles the day: a stretch in the morning does not stand in for it.
 */
export function doneDates(
  { logs, plans }: Pick<Records, 'logs' | 'plans'>,
  today: CalendarDate,
): CalendarDate[] {
  const dates = new Set(logs.filter((log) => log.completed && log.date >= today).map((log) => log.date));
  const days = plans.find(({ plan }) => plan.status === 'active')?.days ?? [];
  for (const { date, status, videoId } of days) {
    if (date < today || videoId === undefined) continue;
    if (status === 'pending') dates.delete(date);
    else dates.add(date);
  }
  return [...dates];
}

/** Her soonest reminders after `now`, by the device's own clock. */
export function upcomingReminders(
  reminders: readonly Reminder[],
  skipped: readonly CalendarDate[],
  now: Date,
  count = MOST_PENDING,
): DatedReminder[] {
  const times = new Map(
    reminders.filter(({ enabled }) => enabled).map(({ weekday, time }) => [weekday, time]),
  );
  const upcoming: DatedReminder[] = [];
  for (let date = localDate(now); times.size > 0 && upcoming.length < count; date = addDays(date, 1)) {
    const time = times.get(weekdayOf(date));
    if (time === undefined || skipped.includes(date)) continue;
    const at = new Date(`${date}T${time}:00`).getTime();
    if (at > now.getTime()) upcoming.push({ id: `reminder-${at}`, date, time, at });
  }
  return upcoming;
}
