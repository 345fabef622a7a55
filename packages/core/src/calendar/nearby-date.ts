import { DAYS_IN_WEEK, daysBetween, weekdayOf, type CalendarDate } from './date';
import { shortDate, weekdayName } from './format';

export const yearOf = (date: CalendarDate): string => date.slice(0, 4);

/** A date as she would say it: "Yesterday", "Monday", "14 Jan" or "14 Jan 2025". */
export function nearbyDate(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'Today';
  if (days === 1) return 'Tomorrow';
  if (days === -1) return 'Yesterday';
  if (Math.abs(days) < DAYS_IN_WEEK) return weekdayName(weekdayOf(date));
  return yearOf(date) === yearOf(today) ? shortDate(date) : `${shortDate(date)} ${yearOf(date)}`;
}
