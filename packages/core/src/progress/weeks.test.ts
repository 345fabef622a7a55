import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRecords } from '../../test/any-records';
import { aLog } from '../../test/records';
import { sumOf } from '../numbers';
import { recentWeeks, startOfWeek } from './weeks';

const THIS_WEEK = '2027-01-11';

test('a week starts on the day that her calendar starts it', () => {
  expect([1, 0, 6].map((first) => startOfWeek('2027-01-17', first))).toEqual([
    '2027-01-11',
    '2027-01-17',
    '2027-01-16',
  ]);
});

test('weeks run from her first log, and an empty one has zero minutes and no effort', () => {
  const logs = [
    aLog({ date: '2027-01-12', effort: 9, completed: false }),
    aLog({ date: '2027-01-11', effort: 6 }),
    aLog({ date: '2027-01-03', effort: 4, durationSec: 600 }),
  ];
  expect(recentWeeks(logs, THIS_WEEK, 6)).toEqual([
    { start: '2026-12-28', minutes: 10, effort: 4 },
    { start: '2027-01-04', minutes: 0, effort: null },
    { start: THIS_WEEK, minutes: 30, effort: 7.5 },
  ]);
});

test('after a long break the weeks are all there, and all empty', () => {
  const weeks = recentWeeks([aLog({ date: '2025-03-01' })], THIS_WEEK, 6);
  expect(weeks.map((week) => week.minutes)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('every completed minute is in one week, even one dated after today', () => {
  fc.assert(
    fc.property(anyRecords, fc.nat(6), ({ logs }, firstWeekday) => {
      const weeks = recentWeeks(logs, startOfWeek('2027-01-20', firstWeekday), 52);
      expect(sumOf(weeks, (week) => week.minutes)).toBe(30 * logs.filter((log) => log.completed).length);
    }),
  );
});
