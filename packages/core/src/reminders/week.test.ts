import { expect, test } from 'vitest';
import { aReminder, recordsWith, sketchedPlan } from '../../test/records';
import type { Records } from '../records/records';
import type { Reminder } from '../records/reminder';
import { weekOfReminders, withRemindersEdited, withRemindersSwitched } from './week';

const fromThursday = recordsWith({ plans: [sketchedPlan('2027-01-07', 'PP.P.P.')] });
const turnedOn = { ...fromThursday, ...withRemindersSwitched(fromThursday, { remindersOn: true }) };
const weekdaysOf = (records: Records) =>
  weekOfReminders(records)
    .filter(({ enabled }) => enabled)
    .map(({ weekday }) => weekday);

function weekdaysUnderNextPlan(edit: (reminder: Reminder) => Reminder) {
  const plans = [sketchedPlan('2027-01-11', 'PP.P.P.')];
  return weekdaysOf({ ...turnedOn, ...withRemindersEdited(turnedOn, edit), plans });
}

test('her first reminders fall on her workout days', () => {
  expect(weekdaysOf(turnedOn)).toEqual([2, 4, 5, 0]);
});

test('they follow her to the days of her next plan, whatever times she sets', () => {
  expect(weekdaysUnderNextPlan((reminder) => ({ ...reminder, time: '07:00' }))).toEqual([1, 2, 4, 6]);
});

test('once she has chosen a weekday, no plan changes them', () => {
  const notSunday = (reminder: Reminder) =>
    reminder.weekday === 0 ? { ...reminder, enabled: false } : reminder;
  expect(weekdaysUnderNextPlan(notSunday)).toEqual([2, 4, 5]);
  expect(weekdaysOf({ ...fromThursday, reminders: [aReminder(1), aReminder(6)] })).toEqual([1, 6]);
});
