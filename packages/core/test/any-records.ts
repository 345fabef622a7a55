import fc from 'fast-check';
import { addDays } from '../src/calendar/date';
import { withStatuses } from '../src/plan/statuses';
import { EQUIPMENT, LIMITS } from '../src/profile/fit';
import type { Records } from '../src/records/records';
import { UNITS } from '../src/records/weight';
import { aLog, aProfile, aReminder, recordsWith, sketchedPlan } from './records';

// Ids come from small pools, so that two sets of records often share some.
const START = '2027-01-04';
const maybe = <T>(arbitrary: fc.Arbitrary<T>): fc.Arbitrary<T | undefined> =>
  fc.option(arbitrary, { nil: undefined });
const anyDate = fc.nat(27).map((days) => addDays(START, days));
const anyInstant = anyDate.map((date) => `${date}T20:00:00.000Z`);

const anyLog = fc
  .record({
    id: fc.nat(12).map((n) => `log-${n}`),
    date: anyDate,
    planDayId: maybe(fc.constantFrom('a-day-0', 'a-day-2', 'b-day-0', 'b-day-4')),
    completed: fc.boolean(),
    effort: fc.integer({ min: 1, max: 10 }),
    weight: maybe(fc.record({ amount: fc.nat(9999).map((n) => n / 100), unit: fc.constantFrom(...UNITS) })),
    notes: maybe(fc.string({ unit: 'binary' })),
    editedAt: maybe(anyInstant),
  })
  .map(aLog);

export const anyRecords: fc.Arbitrary<Records> = fc
  .record({
    profile: fc
      .record({ id: fc.constantFrom('hers', 'new'), age: fc.integer({ min: 13, max: 100 }) })
      .map(aProfile),
    fit: fc.record({ equipment: fc.subarray([...EQUIPMENT]), limits: fc.subarray([...LIMITS]) }),
    preferences: fc.record({
      units: maybe(fc.constantFrom(...UNITS)),
      voiceMuted: fc.boolean(),
      remindersOn: fc.boolean(),
    }),
    planIds: fc.subarray(['a', 'b'], { maxLength: 1 }),
    logs: fc.uniqueArray(anyLog, { selector: (log) => log.id, maxLength: 8 }),
    favourites: fc.array(
      fc.record({ videoId: fc.constantFrom('flow', 'boxing', 'core'), addedAt: anyInstant }),
    ),
    reminders: fc.array(fc.nat(6).map((weekday) => aReminder(weekday))),
  })
  .map(({ planIds, ...rest }) => {
    const plans = planIds.map((id) =>
      withStatuses(sketchedPlan(START, 'P.P.P..', id), rest.logs, addDays(START, 3)),
    );
    return recordsWith({ ...rest, plans });
  });
