import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar/date';
import { minuteTicks, weekLabels } from './axes';

const weeksFrom = (start: string, length: number) =>
  Array.from({ length }, (_, index) => addDays(start, 7 * index));

test('the minutes axis is whole numbers that reach her best week without dwarfing it', () => {
  expect(minuteTicks(145)).toEqual([0, 50, 100, 150]);
  fc.assert(
    fc.property(fc.nat(5000), (highest) => {
      const ticks = minuteTicks(highest);
      expect(ticks.every(Number.isInteger)).toBe(true);
      expect(Math.max(...ticks)).toBeGreaterThanOrEqual(highest);
      expect(Math.max(...ticks)).toBeLessThanOrEqual(Math.max(30, 2 * highest));
    }),
  );
});

test('a month is named where it changes', () => {
  const texts = weekLabels(weeksFrom('2026-12-07', 6), 6).map((label) => label.text);
  expect(texts).toEqual(['7 Dec', '14', '21', '28', '4 Jan', 'Now']);
});

test('labels fit their room and end with this week', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 52 }), fc.integer({ min: 1, max: 12 }), (count, room) => {
      const labels = weekLabels(weeksFrom('2026-01-05', count), room);
      expect(labels.length).toBeLessThanOrEqual(room);
      expect(labels.at(-1)).toEqual({ index: count - 1, text: 'Now' });
    }),
  );
});
