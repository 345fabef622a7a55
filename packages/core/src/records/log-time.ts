import { z } from 'zod';
import type { CalendarDate } from '../calendar/date';
import { minutesOf } from '../calendar/minutes';
import { parseTypedNumber } from '../typed-number';
import type { WorkoutLog } from './log';

const MOST_MINUTES = 600;
/** Catches a year typed as 27 for 2027. */
const EARLIEST_DATE = '2000-01-01';

type LogTime = Pick<WorkoutLog, 'date' | 'durationSec'>;

/** When she did a workout and for how long, as she typed it. */
export interface TimeDraft {
  date: string;
  minutes: string;
}

export interface ReadTime {
  time?: LogTime;
  problems: { date?: string; minutes?: string };
}

function dateProblem(date: string, today: CalendarDate): string | undefined {
  if (!z.iso.date().safeParse(date).success || date < EARLIEST_DATE) return 'Check the date and its year.';
  return date > today ? 'Choose today or an earlier day.' : undefined;
}

function readSeconds(minutes: string, saved: LogTime | undefined): number | undefined {
  const typed = parseTypedNumber(minutes);
  if ('problem' in typed) return undefined;
  if (saved && typed.value === minutesOf(saved)) return saved.durationSec;
  return typed.value >= 1 && typed.value <= MOST_MINUTES ? Math.round(typed.value * 60) : undefined;
}

/** What she leaves alone of a `saved` log stays as it was, to the second. */
export function readTime({ date, minutes }: TimeDraft, today: CalendarDate, saved?: LogTime): ReadTime {
  const durationSec = readSeconds(minutes, saved);
  const problems = {
    date: date === saved?.date ? undefined : dateProblem(date, today),
    minutes: durationSec === undefined ? `Enter 1 to ${MOST_MINUTES} minutes.` : undefined,
  };
  return durationSec === undefined || problems.date
    ? { problems }
    : { problems, time: { date, durationSec } };
}

/** The start of a workout of which she gave only the date: noon, unless noon is still to come. */
export function assumedStart(date: CalendarDate, now: Date): string {
  const noon = new Date(`${date}T12:00:00`);
  return (noon < now ? noon : now).toISOString();
}
