import { latestDate } from '../calendar/date';
import type { Records } from '../records/records';

interface Totals {
  /** Every workout that she completed, planned or not. */
  workouts: number;
  /** Done ÷ (done + missed) over all her plans, or null before the first of either. */
  completionRate: number | null;
  /** Planned workouts done in a row. Rest days, skipped days and days still open leave it as it is. */
  streak: number;
}

export function totalsOf({ logs, plans }: Pick<Records, 'logs' | 'plans'>): Totals {
  const days = plans.flatMap((schedule) => schedule.days);
  const done = days.filter(({ status }) => status === 'done');
  const missed = days.filter(({ status }) => status === 'missed');
  const due = done.length + missed.length;
  // By date, since plans from two devices can overlap.
  const lastMissed = latestDate(missed);
  return {
    workouts: logs.filter((log) => log.completed).length,
    completionRate: due === 0 ? null : done.length / due,
    streak: done.filter(({ date }) => date >= lastMissed).length,
  };
}
