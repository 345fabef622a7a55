import type { Records } from '../records/records';

export interface Totals {
  /** Every workout that she completed, planned or not. */
  workouts: number;
  /** Done ÷ (done + missed) over all her plans, or null before the first of either. */
  completionRate: number | null;
  /** Planned workouts done in a row. Rest days, skipped days and days still open leave it as it is. */
  streak: number;
}

export function totalsOf({ logs, plans }: Pick<Records, 'logs' | 'plans'>): Totals {
  const outcomes = plans
    .flatMap(({ days }) => days.map((day) => day.status))
    .filter((status) => status === 'done' || status === 'missed');
  const done = outcomes.filter((status) => status === 'done').length;
  return {
    workouts: logs.filter((log) => log.completed).length,
    completionRate: outcomes.length === 0 ? null : done / outcomes.length,
    streak: outcomes.length - 1 - outcomes.lastIndexOf('missed'),
  };
}
