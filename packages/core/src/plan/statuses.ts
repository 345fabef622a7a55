import type { CalendarDate } from '../calendar/date';
import type { WorkoutLog } from '../records/log';
import { mapDays } from './days';
import { openWeek } from './pace';
import type { PlanDay, Schedule } from './plan';

/** A day is done while a completed log counts for it. Any other that has passed is missed, unless she skipped it. */
export function withStatuses(schedule: Schedule, logs: readonly WorkoutLog[], today: CalendarDate): Schedule {
  const { plan } = schedule;
  const counted = logs.filter(({ completed, date }) => completed && date >= plan.startDate);
  const doneDayIds = new Set(counted.map(({ planDayId }) => planDayId));

  const statusOf = (day: PlanDay): PlanDay['status'] => {
    if (!day.videoId) return 'pending';
    if (doneDayIds.has(day.id)) return 'done';
    if (day.status === 'skipped') return 'skipped';
    return day.date < today || day.week < openWeek(plan) ? 'missed' : 'pending';
  };
  return mapDays(schedule, (day) => (statusOf(day) === day.status ? day : { ...day, status: statusOf(day) }));
}
