import { expect, test } from 'vitest';
import { aReminder, recordsWith, sketchedPlan } from '../../test/records';
import { weekOfReminders } from './week';

const plans = [sketchedPlan('2027-01-07', 'PP.P.P.')];

test('her first reminders fall on her workout days', () => {
  const week = weekOfReminders(recordsWith({ plans }));
  expect(week.filter(({ enabled }) => enabled).map(({ weekday }) => weekday)).toEqual([2, 4, 5, 0]);
});

test('once she has her own, the plan adds none', () => {
  const week = weekOfReminders(recordsWith({ plans, reminders: [aReminder(1, '07:00'), aReminder(6)] }));
  expect(week).toHaveLength(7);
  expect(week.filter(({ enabled }) => enabled)).toEqual([aReminder(1, '07:00'), aReminder(6)]);
});
