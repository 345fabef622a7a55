import { weekdayOf } from '../calendar/date';
import { WEEKDAYS_FROM_MONDAY } from '../calendar/format';
import type { Records } from '../records/records';
import type { Reminder } from '../records/reminder';

const USUAL_TIME = '18:00';
const USUAL_WEEKDAYS = [1, 3, 5];

type Known = Pick<Records, 'reminders' | 'plans' | 'profile'>;

function workoutWeekdays({ plans, profile }: Known): number[] {
  const days = plans.at(-1)?.days ?? [];
  const planned = days.filter((day) => day.week === 1 && day.videoId !== undefined);
  return planned.length > 0
    ? planned.map((day) => weekdayOf(day.date))
    : (profile?.weekdays ?? USUAL_WEEKDAYS);
}

/** A reminder for each weekday from Monday. Until she sets her own, they follow her workout days. */
export function weekOfReminders(known: Known): Reminder[] {
  const suggested = known.reminders.length === 0 ? workoutWeekdays(known) : [];
  return WEEKDAYS_FROM_MONDAY.map((weekday) => {
    const own = known.reminders.find((reminder) => reminder.weekday === weekday);
    return (
      own ?? { id: `weekday-${weekday}`, weekday, time: USUAL_TIME, enabled: suggested.includes(weekday) }
    );
  });
}
