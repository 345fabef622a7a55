import { expect, test } from 'vitest';
import { aLog, sketchedPlan } from '../../test/records';
import { addDays } from '../calendar/date';
import { totalsOf } from './totals';

test.each([
  [[], null, 0],
  [['P.S.P..'], null, 0],
  [['D.S.D.P'], 1, 2],
  [['DDM.D.P'], 0.75, 1],
  [['DDD.M.P'], 0.75, 0],
  [['M.D', 'D.D.P'], 0.75, 3],
])('plans %j give a rate of %s and a streak of %d', (sketches, completionRate, streak) => {
  const plans = sketches.map((sketch, index) => sketchedPlan(addDays('2027-01-04', 28 * index), sketch));
  expect(totalsOf({ plans, logs: [] })).toMatchObject({ completionRate, streak });
});

test('the total counts completed workouts, planned or not', () => {
  const logs = [aLog({ planDayId: 'day' }), aLog(), aLog({ completed: false })];
  expect(totalsOf({ plans: [], logs }).workouts).toBe(2);
});
