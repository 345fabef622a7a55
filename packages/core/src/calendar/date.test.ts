import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, daysBetween, localDate, weekdayOf } from './date';
import { longDate, shortDate } from './format';

afterEach(() => vi.unstubAllEnvs());

test('days add up across months, years and leap days', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(daysBetween('2027-03-01', '2027-02-01')).toBe(-28);
});

test.each(['UTC', 'America/New_York', 'Pacific/Kiritimati', 'Australia/Lord_Howe'])(
  'adding days and counting them agree in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(fc.nat(4000), (days) => {
        const date = addDays('2027-01-03', days);
        expect([daysBetween('2027-01-03', date), weekdayOf(date)]).toEqual([days, days % 7]);
      }),
    );
  },
);

test.each([
  ['Asia/Kolkata', '2027-01-05'],
  ['America/Los_Angeles', '2027-01-04'],
])('one moment has its own date in %s', (zone, date) => {
  vi.stubEnv('TZ', zone);
  expect(localDate(new Date('2027-01-04T19:25:00Z'))).toBe(date);
});

test('a date reads the same west of Greenwich', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect([longDate('2027-02-01'), shortDate('2027-02-01')]).toEqual(['Monday 1 February', '1 Feb']);
});
