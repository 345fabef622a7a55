import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { PLAN_START, workoutDays } from '../../test/plans';
import { aProfile } from '../../test/records';
import { anyTrainee } from '../../test/trainees';
import { meanOf } from '../numbers';
import type { Trainee } from '../profile/profile';
import { planFaults, planScore } from './judge';
import { WEEKS, type Schedule } from './plan';
import { planRequest } from './request';
import { lineupOf } from './rules/candidate';
import { scheduleSchema } from './schemas';
import { searchPlan } from './search';
import { templatePlan } from './template';

const catalogue = shippedCatalogue();
const stamp = { id: 'plan', createdAt: '2027-01-04T08:00:00.000Z' };
const requestFor = (trainee: Partial<Trainee> = {}) => planRequest(aProfile(trainee), PLAN_START, catalogue);
const workoutsOf = ({ days }: Schedule) => lineupOf(days, catalogue);
const plan = searchPlan(requestFor(), catalogue, stamp);
const idsIn = (week: number) => workoutDays(plan, week).map(({ videoId }) => videoId);

test('starts today with a workout, and gives 16 in all for four days a week', () => {
  expect(scheduleSchema.parse(plan).plan).toMatchObject({ source: 'ai', difficultyFactor: 1, weeks: 4 });
  expect(plan.days[0]).toMatchObject({ date: PLAN_START, isRest: false });
  expect([workoutDays(plan).length, plan.days.filter(({ isRest }) => isRest).length]).toEqual([16, 12]);
});

test('repeats nothing within a week, and brings a workout back in week 4', () => {
  expect(WEEKS.map((week) => new Set(idsIn(week)).size)).toEqual([4, 4, 4, 4]);
  expect(idsIn(4).filter((id) => idsIn(1).includes(id))).not.toEqual([]);
});

test('gives the same plan for the same request, and another from another day', () => {
  expect(searchPlan(requestFor(), catalogue, stamp)).toEqual(plan);
  const later = searchPlan({ ...requestFor(), startDate: '2027-02-01' }, catalogue, stamp);
  expect(later.days.map(({ videoId }) => videoId)).not.toEqual(plan.days.map(({ videoId }) => videoId));
});

test('Regenerate gives another plan on the same day', () => {
  expect(searchPlan({ ...requestFor(), redraws: 1 }, catalogue, stamp).days).not.toEqual(plan.days);
});

test('never scores below the template, and clearly above it on the whole', () => {
  const gains = fc.sample(anyTrainee, 40).map((trainee) => {
    const request = requestFor(trainee);
    const [searched, standard] = [searchPlan, templatePlan].map((planner) =>
      planScore(planner(request, catalogue, stamp), request, catalogue),
    );
    return searched - standard;
  });
  expect(Math.min(...gains)).toBeGreaterThanOrEqual(0);
  expect(meanOf(gains, (gain) => gain)).toBeGreaterThan(5);
});

test('from 60, plans no jumps and some balance work every week', () => {
  const days = workoutsOf(searchPlan(requestFor({ age: 68, goal: 'weight_loss' }), catalogue, stamp));
  expect(days.filter((day) => day?.highImpact)).toEqual([]);
  expect(WEEKS.filter((week) => days.slice(7 * (week - 1), 7 * week).some((day) => day?.balance))).toEqual(
    WEEKS,
  );
});

test('leans to steady cardio for endurance and to intervals for weight loss', () => {
  const steady = (goal: Trainee['goal']) =>
    workoutsOf(searchPlan(requestFor({ goal }), catalogue, stamp)).filter(
      (day) => day?.cardioStyle === 'steady',
    ).length;
  expect(steady('endurance')).toBeGreaterThan(4);
  expect(steady('weight_loss')).toBeLessThan(4);
});

test('keeps to the videos that her phone has, and shows its faults when they are too few', () => {
  const request = {
    ...requestFor(),
    videos: requestFor().videos.filter(({ id }) => !idsIn(1).includes(id)),
  };
  expect(planFaults(searchPlan(request, catalogue, stamp), request, catalogue)).toEqual([]);
  const starved = { ...request, videos: request.videos.slice(0, 1) };
  expect(planFaults(searchPlan(starved, catalogue, stamp), starved, catalogue)).not.toEqual([]);
});
