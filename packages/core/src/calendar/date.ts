/** A day on her wall calendar, as YYYY-MM-DD. It has no time zone, and two of them compare as text. */
export type CalendarDate = string;

export const DAYS_IN_WEEK = 7;
const MS_IN_DAY = 86_400_000;

/** Arithmetic is done in UTC, where no day is cut short or stretched by a clock change. */
export const utcMidnight = (date: CalendarDate): Date => new Date(`${date}T00:00:00Z`);

const utcDate = (time: number): CalendarDate => new Date(time).toISOString().slice(0, 10);

/** The date that the device's own clock shows at that moment. */
export function localDate(moment: Date): CalendarDate {
  return utcDate(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()));
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return utcDate(utcMidnight(date).getTime() + days * MS_IN_DAY);
}

/** Negative when `to` comes first. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (utcMidnight(to).getTime() - utcMidnight(from).getTime()) / MS_IN_DAY;
}

/** Of nothing it is the empty text, which comes before every date. */
export function latestDate(dated: readonly { date: CalendarDate }[]): CalendarDate {
  return dated.reduce((latest, { date }) => (date > latest ? date : latest), '');
}

/** From 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (date: CalendarDate): number => utcMidnight(date).getUTCDay();
