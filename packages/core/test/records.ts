import { addDays, type CalendarDate } from '../src/calendar/date';
import type { PlanDay, Schedule } from '../src/plan/plan';
import type { Profile } from '../src/profile/profile';
import { traineeSchema } from '../src/profile/schemas';
import { changedEntries, withEntries } from '../src/records/entries';
import type { WorkoutLog } from '../src/records/log';
import { NO_RECORDS, type Records } from '../src/records/records';
import type { Reminder } from '../src/records/reminder';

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

export function aReminder(weekday: number, time = '18:00'): Reminder {
  return { id: `weekday-${weekday}`, weekday, time, enabled: true };
}

const STATUSES: Record<string, PlanDay['status']> = { D: 'done', M: 'missed', S: 'skipped' };

/** An active plan that needs no catalogue, a letter a day: Done, Missed, Skipped, Pending, and a dot for rest. */
export function sketchedPlan(startDate: CalendarDate, sketch: string, id = `plan-${startDate}`): Schedule {
  return {
    plan: {
      id,
      profileId: 'profile-1',
      goal: 'toning',
      startDate,
      weeks: 4,
      difficultyFactor: 1,
      manuallyEdited: false,
      source: 'template',
      status: 'active',
      createdAt: `${startDate}T08:00:00.000Z`,
      trainee: traineeSchema.parse(aProfile()),
      paces: [{ tenths: 10, levelShift: 0, reason: 'new_plan' }],
    },
    days: [...sketch].map((letter, index) => ({
      id: `${id}-day-${index}`,
      planId: id,
      week: Math.floor(index / 7) + 1,
      dayIndex: index % 7,
      date: addDays(startDate, index),
      videoId: letter === '.' ? undefined : 'steady-strength',
      isRest: letter === '.',
      status: STATUSES[letter] ?? 'pending',
    })),
  };
}

/** Whole records, with each list in the order in which the store keeps it. */
export const recordsWith = (some: Partial<Records>): Records =>
  withEntries(NO_RECORDS, changedEntries(NO_RECORDS, some));
