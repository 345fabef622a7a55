import type { Records } from './records';

/** The records of which she has one. */
export const SINGLE_NAMES = ['profile', 'fit', 'preferences', 'checkpoint'] as const;
/** The records of which she has many. */
export const LIST_NAMES = ['logs', 'plans', 'favourites', 'reminders'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export interface ListKind<T> {
  idOf(record: T): string;
  order(a: T, b: T): number;
}

const rising = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const LISTS: { [Name in ListName]: ListKind<Records[Name][number]> } = {
  logs: {
    idOf: (log) => log.id,
    order: (a, b) => rising(b.date, a.date) || rising(b.startedAt, a.startedAt) || rising(a.id, b.id),
  },
  plans: {
    idOf: ({ plan }) => plan.id,
    order: ({ plan: a }, { plan: b }) =>
      Number(a.status === 'active') - Number(b.status === 'active') ||
      rising(a.createdAt, b.createdAt) ||
      rising(a.id, b.id),
  },
  favourites: {
    idOf: (favourite) => favourite.videoId,
    order: (a, b) => rising(b.addedAt, a.addedAt) || rising(a.videoId, b.videoId),
  },
  reminders: {
    idOf: (reminder) => String(reminder.weekday),
    order: (a, b) => a.weekday - b.weekday,
  },
};

/** Which of her records a storage key holds, if it holds one: `profile`, or `logs` for `logs/<id>`. */
export function nameAt(key: string): keyof Records | undefined {
  return SINGLE_NAMES.find((name) => name === key) ?? LIST_NAMES.find((name) => key.startsWith(`${name}/`));
}
