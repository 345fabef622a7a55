import { addDays, DAYS_IN_WEEK, type CalendarDate } from '../calendar/date';
import type { Plan, PlanDay, Schedule } from './plan';

export function weekStart(plan: Plan, week: number): CalendarDate {
  return addDays(plan.startDate, (week - 1) * DAYS_IN_WEEK);
}

export const daysOfWeek = ({ days }: Schedule, week: number): PlanDay[] =>
  days.filter((day) => day.week === week);

export const dayOn = ({ days }: Schedule, date: CalendarDate): PlanDay | undefined =>
  days.find((day) => day.date === date);

export const workoutsAfter = ({ days }: Schedule, date: CalendarDate): PlanDay[] =>
  days.filter((day) => day.date > date && day.videoId && day.status === 'pending');

export const countOf = (days: readonly PlanDay[], status: PlanDay['status']): number =>
  days.filter((day) => day.status === status).length;

/** Workouts done, out of those that she has not skipped. */
export function tallyOf(days: readonly PlanDay[]): { done: number; planned: number } {
  return {
    done: countOf(days, 'done'),
    planned: days.filter((day) => day.videoId && day.status !== 'skipped').length,
  };
}

/** Gives the same schedule back when no day changes, so that nothing is stored or drawn again. */
export function mapDays(schedule: Schedule, change: (day: PlanDay, index: number) => PlanDay): Schedule {
  const days = schedule.days.map(change);
  return days.every((day, index) => day === schedule.days[index]) ? schedule : { plan: schedule.plan, days };
}

/** The plan that she is following or, when it is over and she has no other yet, has just finished. */
export function currentSchedule(plans: readonly Schedule[]): Schedule | undefined {
  const active = plans.filter(({ plan }) => plan.status === 'active').at(-1);
  return active ?? plans.filter(({ plan }) => plan.status === 'completed').at(-1);
}
