import type { CalendarDate } from '../calendar/date';
import { dayOn } from '../plan/days';
import type { Records } from '../records/records';

/** The ids of what she most probably did on that date: what was planned, then her latest, then her favourites. */
export function likelyWorkouts(
  { plans, logs, favourites }: Pick<Records, 'plans' | 'logs' | 'favourites'>,
  date: CalendarDate,
): string[] {
  const planned = plans.flatMap((schedule) => dayOn(schedule, date)?.videoId ?? []);
  return [...new Set([...planned, ...[...logs, ...favourites].map(({ videoId }) => videoId)])];
}
