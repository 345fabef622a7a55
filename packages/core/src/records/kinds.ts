import type { z } from 'zod';
import { scheduleSchema } from '../plan/plan';
import { fitSchema } from '../profile/fit';
import { profileSchema } from '../profile/profile';
import { checkpointSchema } from './checkpoint';
import { favouriteSchema } from './favourite';
import { workoutLogSchema } from './log';
import { preferencesSchema } from './preferences';
import type { Records } from './records';
import { reminderSchema } from './reminder';

export const SINGLE_NAMES = ['profile', 'fit', 'preferences', 'checkpoint'] as const;
export const LIST_NAMES = ['logs', 'plans', 'favourites', 'reminders'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export interface ListKind<T> {
  schema: z.ZodType<T>;
  idOf(record: T): string;
  order(a: T, b: T): number;
}

const rising = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The records of which she has one. */
export const SINGLES: { [Name in Exclude<keyof Records, ListName>]: z.ZodType<Records[Name]> } = {
  profile: profileSchema,
  fit: fitSchema,
  preferences: preferencesSchema,
  checkpoint: checkpointSchema,
};

/** The records of which she has many. */
export const LISTS: { [Name in ListName]: ListKind<Records[Name][number]> } = {
  logs: {
    schema: workoutLogSchema,
    idOf: (log) => log.id,
    order: (a, b) => rising(b.date, a.date) || rising(b.startedAt, a.startedAt) || rising(a.id, b.id),
  },
  plans: {
    schema: scheduleSchema,
    idOf: ({ plan }) => plan.id,
    order: ({ plan: a }, { plan: b }) =>
      Number(a.status === 'active') - Number(b.status === 'active') ||
      rising(a.createdAt, b.createdAt) ||
      rising(a.id, b.id),
  },
  favourites: {
    schema: favouriteSchema,
    idOf: (favourite) => favourite.videoId,
    order: (a, b) => rising(b.addedAt, a.addedAt) || rising(a.videoId, b.videoId),
  },
  reminders: {
    schema: reminderSchema,
    idOf: (reminder) => String(reminder.weekday),
    order: (a, b) => a.weekday - b.weekday,
  },
};
