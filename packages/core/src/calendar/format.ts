import { utcMidnight, weekdayOf, type CalendarDate } from './date';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

const monthName = (date: CalendarDate): string => MONTHS[utcMidnight(date).getUTCMonth()] ?? '';

export const weekdayName = (weekday: number): string => WEEKDAYS[weekday] ?? '';
export const shortWeekdayName = (weekday: number): string => weekdayName(weekday).slice(0, 3);
export const dayOfMonth = (date: CalendarDate): number => utcMidnight(date).getUTCDate();

/** "Thursday 14 January" */
export function longDate(date: CalendarDate): string {
  return `${weekdayName(weekdayOf(date))} ${dayOfMonth(date)} ${monthName(date)}`;
}

/** "14 Jan" */
export const shortDate = (date: CalendarDate): string => `${dayOfMonth(date)} ${monthName(date).slice(0, 3)}`;
