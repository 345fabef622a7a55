import type { Profile } from '../src/profile/profile';
import type { WorkoutLog } from '../src/records/log';

export function aProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile-1',
    age: 30,
    fitnessLevel: 'intermediate',
    goal: 'toning',
    daysPerWeek: 4,
    minutesPerSession: 30,
    createdAt: '2027-01-04T08:00:00.000Z',
    ...overrides,
  };
}

/** A completed half hour. Its id and start follow from its date unless they are given. */
export function aLog(overrides: Partial<WorkoutLog> = {}): WorkoutLog {
  const { date = '2027-01-04' } = overrides;
  return {
    id: `log-${date}`,
    videoId: 'steady-strength',
    title: 'Steady Strength',
    startedAt: `${date}T12:00:00.000Z`,
    date,
    durationSec: 1800,
    completed: true,
    effort: 5,
    ...overrides,
  };
}
