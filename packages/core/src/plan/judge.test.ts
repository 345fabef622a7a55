import { describe, expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { PLAN_START } from '../../test/plans';
import { aProfile } from '../../test/records';
import { planInAnswer } from './judge';
import { planRequest, planRequestSchema } from './request';
import { searchPlan } from './search';

const catalogue = shippedCatalogue();
const stamp = { id: 'plan', createdAt: '2027-01-04T08:00:00.000Z' };
const request = planRequest(aProfile(), PLAN_START, catalogue);

describe('a request', () => {
  test('holds her planning answers and nothing else about her', () => {
    const her = { ...aProfile({ displayName: 'Maya', accountId: 'account' }), limits: ['pregnant'] };
    expect(Object.keys(planRequest(her, PLAN_START, catalogue))).toEqual([
      'age',
      'fitnessLevel',
      'goal',
      'daysPerWeek',
      'minutesPerSession',
      'startDate',
      'videos',
    ]);
  });

  test.each([[[1, 2]], [[1, 1, 2, 3]]])(
    'is refused with the weekdays %j for four days a week',
    (weekdays) => {
      expect(planRequestSchema.safeParse({ ...request, weekdays }).error?.issues[0].path).toEqual([
        'weekdays',
      ]);
    },
  );
});

describe('a planner’s answer', () => {
  const good = searchPlan(request, catalogue, stamp);
  const withDay = (index: number, change: object) => ({
    ...good,
    days: good.days.with(index, { ...good.days[index], ...change }),
  });

  test('is believed for its workouts only', () => {
    const answer = withDay(0, { targetReps: 500, status: 'done', date: '1999-01-01' });
    expect(planInAnswer({ ...answer, days: answer.days.toReversed() }, request, catalogue, stamp)).toEqual(
      good,
    );
  });

  test.each([
    ['no plan', '<html>'],
    ['27 days', { ...good, days: good.days.slice(1) }],
    ['a day twice', withDay(2, { dayIndex: 1 })],
    ['an unknown id', withDay(0, { videoId: 'invented' })],
    ['an unknown id on a rest day', withDay(2, { videoId: 'invented' })],
    ['strength two days running', withDay(1, { videoId: good.days[0].videoId })],
  ])('is refused with %s', (_, answer) => {
    expect(planInAnswer(answer, request, catalogue, stamp)).toBeUndefined();
  });

  test('is refused off her weekdays', () => {
    expect(planInAnswer(good, { ...request, weekdays: [0, 2, 3, 5] }, catalogue, stamp)).toBeUndefined();
  });
});
