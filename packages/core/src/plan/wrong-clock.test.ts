import { expect, test } from 'vitest';
import { Diary } from '../../test/diary';
import { aLogFor } from '../../test/plans';
import { totalsOf } from '../progress/totals';

/** On the second day of week 2, with all five workouts so far done. */
function midPlan() {
  const her = new Diary().train(5);
  return her.log(aLogFor(her.schedule.days[7])).wait(1);
}

test.each([1, 6, 14, 365, -1, -2, -5, -365])(
  'a clock out by %d days and put right leaves her plan as it was',
  (days) => {
    const her = midPlan();
    const before = her.plans;
    expect(her.wait(days).wait(-days).plans).toEqual(before);
  },
);

test('a week that she has trained past stays settled when the clock goes back into it', () => {
  expect(midPlan().wait(-5).schedule.plan.difficultyFactor).toBe(1.1);
});

test('a flight west into the last day of a week lets that day’s workout count for it', () => {
  const her = new Diary({ daysPerWeek: 2, weekdays: [0, 1] }).train(5, 1);
  expect(her.schedule.plan.difficultyFactor).toBe(1);
  her.wait(-1).log(aLogFor(her.schedule.days[6])).wait(1);
  expect(her.schedule.plan.difficultyFactor).toBe(1.1);
});

test.each([365, -365])(
  'a plan made with the clock out by %d days costs her no workout and no streak',
  (days) => {
    const her = midPlan().wait(days).regenerate().wait(-days).regenerate();
    expect(totalsOf(her)).toMatchObject({ workouts: 5, streak: 5 });
  },
);
