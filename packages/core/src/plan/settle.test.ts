import { afterEach, describe, expect, test, vi } from 'vitest';
import { Diary } from '../../test/diary';
import { aLogFor, aSchedule, workoutDays } from '../../test/plans';
import { aLog } from '../../test/records';
import { localDate } from '../calendar/date';
import { explanationOf } from './reasons';
import { planDate } from './settle';

const factorOf = (her: Diary) => her.schedule.plan.difficultyFactor;
const reasonOf = (her: Diary, week: number) => explanationOf(her.schedule.plan, week, her.fitting.fit)?.text;
const statusesOf = (her: Diary, week: number) => workoutDays(her.schedule, week).map(({ status }) => status);
const levelsOf = (her: Diary, week: number) => [...new Set(her.videos(week).map(({ level }) => level))];

describe('a week that has ended', () => {
  test.each([
    { done: 4, effort: 5, factor: 1.1, reason: 'Last week went well, so I added a few reps.' },
    { done: 4, effort: 6, factor: 1.1, reason: 'Last week went well, so I added a few reps.' },
    { done: 4, effort: 7, factor: 1, reason: 'Last week was about right. This one stays the same.' },
    { done: 3, effort: 3, factor: 1, reason: 'Last week was about right. This one stays the same.' },
    { done: 2, effort: 8, factor: 1, reason: 'Last week was about right. This one stays the same.' },
    { done: 1, effort: 5, factor: 0.9, reason: 'Last week was a lot, so this one is lighter.' },
    { done: 0, effort: 5, factor: 0.9, reason: 'Last week was a lot, so this one is lighter.' },
    { done: 4, effort: 9, factor: 0.9, reason: 'Last week felt very hard, so this one is lighter.' },
  ])(
    'with $done of 4 done at effort $effort sets the factor to $factor',
    ({ done, effort, factor, reason }) => {
      const her = new Diary().train(effort, done);
      expect([factorOf(her), reasonOf(her, 2)]).toEqual([factor, reason]);
    },
  );

  test('is not settled on its own last day', () => {
    expect(factorOf(new Diary().wait(6))).toBe(1);
  });

  test.each([
    { skipped: 2, factor: 1.1 },
    { skipped: 3, factor: 1 },
    { skipped: 4, factor: 1 },
  ])('with $skipped skipped and the rest done sets the factor to $factor', ({ skipped, factor }) => {
    const her = new Diary();
    for (const day of workoutDays(her.schedule, 1).slice(0, skipped)) her.edit(day, { type: 'skip' });
    expect(factorOf(her.train(4))).toBe(factor);
  });

  test('keeps its verdict when a log is deleted later, though the day turns missed', () => {
    const her = new Diary().train(5);
    for (const { id } of her.logs) her.deleteLog(id);
    expect([factorOf(her), statusesOf(her, 1)]).toEqual([1.1, ['missed', 'missed', 'missed', 'missed']]);
  });

  test('sets the targets ahead from the baseline, and leaves those behind', () => {
    const her = new Diary();
    const baseline = { sets: 5, reps: 15 };
    her.replace({ ...her.schedule, days: her.schedule.days.map((day) => ({ ...day, baseline })) }).train(5);
    expect(her.schedule.days[0]).toMatchObject({ targetSets: 5, targetReps: 15 });
    expect(her.schedule.days[7]).toMatchObject({ targetSets: 6, targetReps: 17 });
    expect(her.train(9).schedule.days[14]).toMatchObject({ targetSets: 5, targetReps: 15 });
  });
});

describe('her level', () => {
  test('goes up at 1.3 and not at 1.2, and she keeps her sets', () => {
    const her = new Diary({ fitnessLevel: 'beginner' }).train(5).train(5);
    const setsOf = () => workoutDays(her.schedule, 4).map(({ baseline }) => baseline?.sets);
    const sets = setsOf();
    expect([factorOf(her), levelsOf(her, 3)]).toEqual([1.2, ['beginner']]);

    her.train(5);
    expect([factorOf(her), levelsOf(her, 4), setsOf()]).toEqual([1.3, ['intermediate'], sets]);
    expect(reasonOf(her, 4)).toBe('Last week went well, so I moved you up to intermediate.');
  });

  test('is never raised twice', () => {
    const her = new Diary({ fitnessLevel: 'beginner' }).train(5).train(5).train(5).regenerate().train(5);
    expect([factorOf(her), levelsOf(her, 2)]).toEqual([1.3, ['intermediate']]);
  });

  test('goes down at 0.7, where the factor stops, and comes back with it', () => {
    const her = new Diary({ fitnessLevel: 'advanced' }).wait(21);
    expect([factorOf(her), levelsOf(her, 4)]).toEqual([0.7, ['intermediate']]);
    expect(factorOf(her.wait(7))).toBe(0.7);
    expect(levelsOf(her.regenerate().train(5), 2)).toEqual(['advanced']);
  });
});

test('a plan that is up to date is left as the very same object', () => {
  const her = new Diary({}, { equipment: ['dumbbells'], limits: ['pregnant'] }).train(5);
  const before = her.schedule;
  expect(her.open().schedule).toBe(before);
});

test('of two active plans the newer stays', () => {
  const her = new Diary().wait(3);
  her.open({ plans: [...her.plans, aSchedule(her.fitting.catalogue, her.profile, her.today)] });
  expect(her.plans.map(({ plan, days }) => [plan.status, days.length])).toEqual([
    ['replaced', 3],
    ['active', 28],
  ]);
});

describe('the right day', () => {
  afterEach(() => vi.unstubAllEnvs());

  function dateIn(zone: string, moment: string) {
    vi.stubEnv('TZ', zone);
    return localDate(new Date(moment));
  }

  test('gets a log at 00:55 in Kolkata', () => {
    const date = dateIn('Asia/Kolkata', '2027-01-05T00:55:00+05:30');
    const her = new Diary().open({ today: date });
    her.log(aLog({ date, videoId: her.schedule.days[1].videoId }));
    expect(statusesOf(her, 1)).toEqual(['missed', 'done', 'pending', 'pending']);
  });

  test.each([
    { start: '2027-03-08', lastMinute: '2027-03-14T23:59:00-04:00', midnight: '2027-03-15T00:00:00-04:00' },
    { start: '2027-11-01', lastMinute: '2027-11-07T23:59:00-05:00', midnight: '2027-11-08T00:00:00-05:00' },
  ])('ends the week from $start, across New York’s clock change', ({ start, lastMinute, midnight }) => {
    const her = new Diary({}, {}, start);
    expect(factorOf(her.open({ today: dateIn('America/New_York', lastMinute) }))).toBe(1);
    expect(factorOf(her.open({ today: dateIn('America/New_York', midnight) }))).toBe(0.9);
    expect(her.schedule.days[7].date).toBe(her.today);
  });

  test('keeps a Monday 22:00 log from Los Angeles when she opens the app in London', () => {
    const moment = '2027-01-04T22:00:00-08:00';
    const her = new Diary();
    her.log(aLog({ date: dateIn('America/Los_Angeles', moment), videoId: her.schedule.days[0].videoId }));
    her.open({ today: dateIn('Europe/London', moment) }).log({ ...her.logs[0], notes: 'Before the flight' });
    expect([her.today, statusesOf(her, 1)]).toEqual([
      '2027-01-05',
      ['done', 'pending', 'pending', 'pending'],
    ]);
  });

  test('and its week stay open for a workout from 23:50 to 00:20', () => {
    vi.stubEnv('TZ', 'UTC');
    const her = new Diary({ daysPerWeek: 2, weekdays: [0, 1] });
    const [monday, sunday] = workoutDays(her.schedule, 1);
    const late = aLogFor(sunday, { startedAt: '2027-01-10T23:50:00.000Z' });
    const end = new Date('2027-01-11T00:20:00Z');

    her.log(aLogFor(monday)).open({ today: planDate(end, late) });
    expect([factorOf(her), statusesOf(her, 1)]).toEqual([1, ['done', 'pending']]);
    her.log(late).open({ today: planDate(end, null) });
    expect([factorOf(her), statusesOf(her, 1)]).toEqual([1.1, ['done', 'done']]);
  });

  test('is not held for ever by a workout that she walked away from', () => {
    vi.stubEnv('TZ', 'UTC');
    const abandoned = { date: '2027-01-10', startedAt: '2027-01-10T23:50:00.000Z' };
    expect(planDate(new Date('2027-01-11T12:00:00Z'), abandoned)).toBe('2027-01-11');
  });

  test('opens again when she flies west into yesterday', () => {
    expect(statusesOf(new Diary().wait(1).wait(-1), 1)[0]).toBe('pending');
  });
});
