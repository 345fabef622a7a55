import type { Catalogue } from '../src/catalogue/catalogue';
import type { PlanDay, Schedule } from '../src/plan/plan';
import { planRequest } from '../src/plan/request';
import { templatePlan } from '../src/plan/template';
import type { Profile } from '../src/profile/profile';
import type { WorkoutLog } from '../src/records/log';
import { aLog, aProfile } from './records';

/** A Monday. */
export const PLAN_START = '2027-01-04';

/** The standard plan for a profile. */
export function aSchedule(
  catalogue: Catalogue,
  profile: Profile = aProfile(),
  startDate = PLAN_START,
): Schedule {
  const stamp = { id: `plan-${startDate}`, createdAt: `${startDate}T00:00:00.000Z` };
  const { plan, days } = templatePlan(planRequest(profile, startDate, catalogue), catalogue, stamp);
  return { plan: { ...plan, profileId: profile.id }, days };
}

export function workoutDays({ days }: Schedule, week?: number): PlanDay[] {
  return days.filter((day) => day.videoId && (week === undefined || day.week === week));
}

/** A completed log of the day's own workout, on its date. */
export function aLogFor(day: PlanDay, overrides: Partial<WorkoutLog> = {}): WorkoutLog {
  return aLog({ id: `log-${day.id}`, videoId: day.videoId, planDayId: day.id, date: day.date, ...overrides });
}
