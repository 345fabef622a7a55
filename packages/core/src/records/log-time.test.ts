import { afterEach, expect, test, vi } from 'vitest';
import { assumedStart, readTime } from './log-time';

const TODAY = '2027-01-14';

afterEach(() => vi.unstubAllEnvs());

test('minutes that she leaves alone keep their seconds', () => {
  const saved = { date: TODAY, durationSec: 1789 };
  expect(readTime({ date: TODAY, minutes: '30' }, TODAY, saved).time).toEqual(saved);
  expect(readTime({ date: TODAY, minutes: '12,5' }, TODAY, saved).time?.durationSec).toBe(750);
});

test.each(['', '0', '601', 'an hour'])('%j is no length', (minutes) => {
  expect(readTime({ date: TODAY, minutes }, TODAY)).toEqual({
    problems: { minutes: 'Enter 1 to 600 minutes.' },
  });
});

test.each(['2027-01-15', '0027-01-10', '2026-02-30'])('%s is refused', (date) => {
  const { time, problems } = readTime({ date, minutes: '30' }, TODAY);
  expect(time).toBeUndefined();
  expect(problems.date).toBeDefined();
});

test('a log dated tomorrow after a flight west can still be corrected', () => {
  const saved = { date: '2027-01-15', durationSec: 600 };
  expect(readTime({ date: saved.date, minutes: '10' }, TODAY, saved).time).toEqual(saved);
});

test('an added workout starts at her own noon, and never in the future', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const now = new Date('2027-01-14T03:00:00Z');
  expect(assumedStart('2027-01-13', now)).toBe('2027-01-13T06:30:00.000Z');
  expect(assumedStart(TODAY, now)).toBe(now.toISOString());
});
