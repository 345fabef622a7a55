import { addDays, DAYS_IN_WEEK, localDate, weekdayOf, type CalendarDate } from '../calendar/date';
import { currentSchedule, dayOn } from '../plan/days';
import { PLAN_DAYS } from '../plan/plan';
import type { WorkoutLog } from '../records/log';
import type { Reminder } from '../records/reminder';
import { followsPlan, weekOfReminders, type ReminderRecords } from './week';

/** iOS keeps 64 pending notifications and drops any more without a word. */
const MOST_PENDING = 60;
/** Far enough for one reminder a week to make up the number, even after a plan with nothing left in it. */
const HORIZON_DAYS = PLAN_DAYS + MOST_PENDING * DAYS_IN_WEEK;
/** A workout that began longer ago than this has been left, and she may need reminding of it. */
const WORKOUT_MS = 2 * 3_600_000;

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

interface Known extends ReminderRecords {
  logs: readonly WorkoutLog[];
  /** When the workout under way began, if there is one. */
  startedAt?: string;
}

/** Where a workout is planned, only that workout settles the day: a stretch in the morning does not stand in for it. */
function isWanted({ enabled }: Reminder, date: CalendarDate, known: Known): boolean {
  const schedule = currentSchedule(known.plans);
  const day = schedule && dayOn(schedule, date);
  const isHerDay = day && followsPlan(known) ? day.videoId !== undefined : enabled;
  if (!isHerDay) return false;
  return day?.videoId
    ? day.status === 'pending'
    : !known.logs.some((log) => log.completed && log.date === date);
}

function isMidWorkout(at: number, { startedAt }: Known): boolean {
  return startedAt !== undefined && Math.abs(at - Date.parse(startedAt)) < WORKOUT_MS;
}

/** Her soonest reminders after `now`, by the device's own clock. */
export function upcomingReminders(records: Known, now: Date, count = MOST_PENDING): DatedReminder[] {
  if (!records.preferences.remindersOn) return [];
  const today = localDate(now);
  const known = { ...records, logs: records.logs.filter(({ date }) => date >= today) };
  const week = weekOfReminders(known);

  const upcoming: DatedReminder[] = [];
  for (let ahead = 0; ahead <= HORIZON_DAYS && upcoming.length < count; ahead++) {
    const date = addDays(today, ahead);
    const itsWeekday = weekdayOf(date);
    const reminder = week.find(({ weekday }) => weekday === itsWeekday);
    if (!reminder || !isWanted(reminder, date, known)) continue;
    const { time } = reminder;
    const at = new Date(`${date}T${time}:00`).getTime();
    if (at > now.getTime() && !isMidWorkout(at, known))
      upcoming.push({ id: `reminder-${at}`, date, time, at });
  }
  return upcoming;
}
