import { weekdayOf } from '../calendar/date';
import { WEEKDAYS_FROM_MONDAY } from '../calendar/format';
import { currentSchedule, daysOfWeek } from '../plan/days';
import { openWeek } from '../plan/pace';
import { PLAN_WEEKS } from '../plan/plan';
import type { Preferences } from '../records/preferences';
import type { Records } from '../records/records';
import type { Reminder } from '../records/reminder';

const USUAL_TIME = '18:00';
const USUAL_WEEKDAYS = [1, 3, 5];

type Settings = Pick<Records, 'reminders' | 'preferences'>;

/** All that decides her week of reminders. */
export type ReminderRecords = Settings & Pick<Records, 'plans' | 'profile'>;

export function followsPlan({ preferences, reminders }: Settings): boolean {
  return preferences.remindersFollowPlan ?? reminders.length === 0;
}

function workoutWeekdays({ plans, profile }: ReminderRecords): number[] {
  const schedule = currentSchedule(plans);
  if (!schedule) return profile?.weekdays ?? USUAL_WEEKDAYS;
  const days = daysOfWeek(schedule, Math.min(openWeek(schedule.plan), PLAN_WEEKS));
  return days.filter((day) => day.videoId).map((day) => weekdayOf(day.date));
}

/** A reminder for each weekday from Monday. While they follow her plan, those of this week's workouts are on. */
export function weekOfReminders(records: ReminderRecords): Reminder[] {
  const planned = followsPlan(records) ? workoutWeekdays(records) : undefined;
  return WEEKDAYS_FROM_MONDAY.map((weekday) => {
    const unset = { id: `weekday-${weekday}`, weekday, time: USUAL_TIME, enabled: false };
    const reminder = records.reminders.find((own) => own.weekday === weekday) ?? unset;
    return planned ? { ...reminder, enabled: planned.includes(weekday) } : reminder;
  });
}

type Switches = Partial<Pick<Preferences, 'remindersOn' | 'remindersFollowPlan'>>;

export function withRemindersSwitched(records: ReminderRecords, switches: Switches): Settings {
  return {
    reminders: weekOfReminders(records),
    preferences: { ...records.preferences, remindersFollowPlan: followsPlan(records), ...switches },
  };
}

/** Once she turns a weekday on or off, the days are her own. A new time leaves them following her plan. */
export function withRemindersEdited(
  records: ReminderRecords,
  edit: (reminder: Reminder) => Reminder,
): Settings {
  const week = weekOfReminders(records);
  const keepsDays = week.every((reminder) => edit(reminder).enabled === reminder.enabled);
  return {
    reminders: week.map(edit),
    preferences: { ...records.preferences, remindersFollowPlan: followsPlan(records) && keepsDays },
  };
}
