import { describe, expect, test } from 'vitest';
import { Diary } from '../../test/diary';
import { aLogFor, workoutDays } from '../../test/plans';
import { aLog } from '../../test/records';
import { weekdayOf } from '../calendar/date';
import { isOutgrown, levelEarned, withOfferDeclined } from './offers';
import { recapOf } from './recap';

const planOf = (her: Diary) => her.schedule.plan;

describe('an offer', () => {
  test('of a step up comes after two weeks with no change', () => {
    const her = new Diary().train(7);
    expect(her.offer).toBeUndefined();
    expect(her.train(7).offer).toBe('step_up');
    expect([planOf(her.accept()).difficultyFactor, her.offer]).toEqual([1.1, undefined]);
  });

  test('that she declines stays away until the next week', () => {
    const her = new Diary().train(7).train(7);
    expect(her.replace(withOfferDeclined(her.schedule, 'step_up')).offer).toBeUndefined();
    expect(her.train(7).offer).toBe('step_up');
  });

  test('never goes past a cap', () => {
    expect(new Diary({}, { limits: ['pregnant'] }).train(7).train(7).offer).toBeUndefined();
  });

  test('of the next level comes before any change from 60', () => {
    const her = new Diary({ age: 60, fitnessLevel: 'beginner' }).train(4).train(4).train(4);
    expect([her.offer, her.videos(4)[0].level]).toEqual(['level_up', 'beginner']);
    expect([her.accept().offer, her.videos(4)[0].level]).toEqual([undefined, 'intermediate']);
  });
});

describe('coming back', () => {
  test('is offered after a week away, but not while she trains off plan', () => {
    const her = new Diary().train(7);
    // She last trained on Saturday, two days ago.
    expect(her.wait(4).offer).toBeUndefined();
    expect(her.wait(1).offer).toBe('pick_up');
    expect(her.log(aLog({ date: '2027-01-15' })).offer).toBeUndefined();
  });

  test('starts today with the week where she stopped, lighter, and with her edits', () => {
    const her = new Diary().train(7);
    her.edit(her.schedule.days[24], { type: 'rest' });
    const secondWeek = her.videos(2);

    her.wait(9).accept();
    expect(planOf(her)).toMatchObject({ startDate: her.today, difficultyFactor: 0.9, manuallyEdited: true });
    expect(her.videos(1)).toEqual(secondWeek);
    expect(her.schedule.days[17]).toMatchObject({ isRest: true, edited: true });
    expect(her.schedule.days.filter(({ status }) => status !== 'pending')).toEqual([]);
    expect(her.plans[0].days.filter(({ status }) => status === 'done')).toHaveLength(4);
  });

  test('keeps to the weekdays that she chose', () => {
    const her = new Diary({ daysPerWeek: 3, weekdays: [1, 3, 5] }).wait(10).accept();
    expect(workoutDays(her.schedule, 1).map(({ date }) => weekdayOf(date))).toEqual([5, 1, 3]);
  });
});

describe('the next plan', () => {
  test('follows a recap, and starts from her factor or at the next level from 1.0', () => {
    const finish = () => new Diary().train(5).train(5).train(5).train(5, 3);
    const her = finish();
    expect(planOf(her).status).toBe('completed');
    expect(recapOf(her.schedule, her.logs, her.fitting.fit)).toMatchObject({
      done: 15,
      planned: 16,
      minutes: 450,
    });
    expect(levelEarned(planOf(her), her.fitting.fit)).toBe('advanced');

    expect(planOf(her.regenerate()).difficultyFactor).toBe(1.3);
    expect(her.plans.map(({ plan }) => plan.status)).toEqual(['completed', 'active']);
    expect(planOf(finish().regenerate({ fitnessLevel: 'advanced' })).difficultyFactor).toBe(1);
  });

  test('asks for no second workout on a day that she has done, and counts that day once', () => {
    const her = new Diary().wait(1);
    her.log(aLogFor(her.schedule.days[1])).regenerate();
    expect(her.plans.map(({ days }) => days.filter(({ status }) => status === 'done').length)).toEqual([
      0, 1,
    ]);
    expect(her.deleteLog(her.logs[0].id).schedule.days[0].status).toBe('pending');
  });

  test('does not open with the muscles that she worked yesterday', () => {
    const her = new Diary();
    her.log(aLogFor(her.schedule.days[0])).wait(1).regenerate();
    expect(her.videos(1).map(({ category }) => category)).toEqual([
      'cardio',
      'strength',
      'strength',
      'strength',
    ]);
    expect(her.schedule.days.slice(0, 2).map(({ targetReps }) => targetReps !== undefined)).toEqual([
      false,
      true,
    ]);
  });

  test('is suggested when her answers change, and not for a birthday', () => {
    const her = new Diary();
    expect(isOutgrown(planOf(her), { ...her.profile, age: 31 })).toBe(false);
    expect(isOutgrown(planOf(her), { ...her.profile, age: 60 })).toBe(true);
    expect(isOutgrown(planOf(her), { ...her.profile, goal: 'endurance' })).toBe(true);
  });

  test.each([18, 60, 75])('is suggested when she turns %i, where the rules change', (age) => {
    const plan = planOf(new Diary());
    const madeAYearAgo = { ...plan, trainee: { ...plan.trainee, age: age - 1 } };
    expect(isOutgrown(madeAYearAgo, { ...plan.trainee, age })).toBe(true);
  });
});
