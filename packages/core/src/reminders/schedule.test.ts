import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { aLog, aReminder, sketchedPlan } from '../../test/records';
import { weekdayOf } from '../calendar/date';
import { NO_RECORDS, type Records } from '../records/records';
import { upcomingReminders } from './schedule';

const MONDAY = '2027-01-04';
const NEXT_MONDAY = '2027-01-11';
const SUNDAY = 0;

afterEach(() => vi.unstubAllEnvs());

function upcomingFor(records: Partial<Records> & { startedAt?: string }, now: Date, count?: number) {
  const preferences = { ...NO_RECORDS.preferences, remindersOn: true };
  return upcomingReminders({ ...NO_RECORDS, preferences, ...records }, now, count);
}

const nextDate = (records: Parameters<typeof upcomingFor>[0], time = '09:00') =>
  upcomingFor({ reminders: [aReminder(1)], ...records }, new Date(`${MONDAY}T${time}`), 1)[0].date;

function instantsIn(zone: string, time: string, from: string) {
  vi.stubEnv('TZ', zone);
  return upcomingFor({ reminders: [aReminder(SUNDAY, time)] }, new Date(from), 2).map(({ at }) =>
    new Date(at).toISOString().slice(0, 16),
  );
}

test('the soonest 60 are ahead of her, in order, on her weekdays', () => {
  const anyMoment = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }), anyMoment, (weekdays, now) => {
      const upcoming = upcomingFor({ reminders: weekdays.map((weekday) => aReminder(weekday)) }, now);
      expect(new Set(upcoming.map(({ id }) => id)).size).toBe(60);
      expect(upcoming.every(({ at }, index) => at > (upcoming[index - 1]?.at ?? now.getTime()))).toBe(true);
      expect(new Set(upcoming.map(({ date }) => weekdayOf(date)))).toEqual(new Set(weekdays));
    }),
  );
});

test('a reminder that is switched off gives none', () => {
  expect(upcomingFor({ reminders: [{ ...aReminder(1), enabled: false }] }, new Date())).toEqual([]);
});

test('today’s reminder is left out once it has passed', () => {
  expect([nextDate({}, '17:59'), nextDate({}, '18:00')]).toEqual([MONDAY, NEXT_MONDAY]);
});

test('a workout under way silences a reminder, and one that she left this morning does not', () => {
  const since = (time: string) =>
    nextDate({ startedAt: new Date(`${MONDAY}T${time}`).toISOString() }, '17:50');
  expect([since('17:40'), since('08:00')]).toEqual([NEXT_MONDAY, MONDAY]);
});

test('following her plan, they skip its rest days, find a moved workout and carry on after its end', () => {
  const upcoming = upcomingFor(
    { plans: [sketchedPlan(MONDAY, 'D..P....P.S...')] },
    new Date(`${MONDAY}T09:00`),
    4,
  );
  expect(upcoming.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-12', '2027-01-18', '2027-01-21']);
});

test('reminders keep to her clock across both of New York’s clock changes', () => {
  expect(instantsIn('America/New_York', '18:00', '2027-03-06')).toEqual([
    '2027-03-07T23:00',
    '2027-03-14T22:00',
  ]);
  expect(instantsIn('America/New_York', '18:00', '2027-10-30')).toEqual([
    '2027-10-31T22:00',
    '2027-11-07T23:00',
  ]);
});

test('a time that the clocks skip still gets its reminder', () => {
  expect(instantsIn('America/New_York', '02:30', '2027-03-13')[0]).toBe('2027-03-14T07:30');
});

test.each([
  ['done', 'D', [], true],
  ['skipped', 'S', [], true],
  ['still planned, though she did something else', 'P', [aLog()], false],
  ['a rest day on which she worked out', '.', [aLog()], true],
  ['a rest day on which she stopped early', '.', [aLog({ completed: false })], false],
])('a day that is %s', (_, sketch, logs, isDone) => {
  expect(nextDate({ plans: [sketchedPlan(MONDAY, sketch)], logs })).toBe(isDone ? NEXT_MONDAY : MONDAY);
});

test('after a flight, the same reminder is another instant', () => {
  expect(instantsIn('Europe/London', '18:00', MONDAY)[0]).toBe('2027-01-10T18:00');
  expect(instantsIn('Asia/Kolkata', '18:00', MONDAY)[0]).toBe('2027-01-10T12:30');
});
