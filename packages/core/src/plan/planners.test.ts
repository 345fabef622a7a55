import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { PLAN_START, workoutDays } from '../../test/plans';
import { aProfile } from '../../test/records';
import { anyFit, anyTrainee } from '../../test/trainees';
import { weekdayOf } from '../calendar/date';
import { LEVELS, levelRank } from '../catalogue/terms';
import { traitsOf } from '../catalogue/traits';
import { suitabilityOf } from '../cut/suitability';
import { meanOf } from '../numbers';
import { LIMITS, missingEquipment, type Fit } from '../profile/fit';
import { GOALS, type Trainee } from '../profile/profile';
import { planFaults, planInAnswer, planScore } from './judge';
import { scheduleSchema, WEEKS, type Schedule } from './plan';
import { planRequest, planRequestSchema } from './request';
import { searchPlan } from './search';
import { planFromPicks, shortlists } from './shortlist';
import { withNewPlan } from './succession';
import { templatePlan } from './template';

const catalogue = shippedCatalogue();
const stamp = { id: 'plan', createdAt: '2027-01-04T08:00:00.000Z' };
const BARE: Fit = { equipment: [], limits: [] };
const requestFor = (trainee: Partial<Trainee> = {}) => planRequest(aProfile(trainee), PLAN_START, catalogue);
const fitted = (schedule: Schedule, fit: Fit) => withNewPlan([], schedule, 'her', { catalogue, fit })[0];

function workoutsOf({ days }: Schedule) {
  return days.map(({ videoId }) => {
    const video = videoId ? catalogue.videoById.get(videoId) : undefined;
    return video && { ...video, ...traitsOf(video, catalogue.moveById), source: video };
  });
}

/** The hard rules once more, sharing no code with the checker, so that neither can excuse the other's slip. */
function rulesBroken(schedule: Schedule, fit = BARE) {
  const { age, goal, daysPerWeek, fitnessLevel, minutesPerSession, weekdays } = schedule.plan.trainee;
  const own = levelRank(fitnessLevel);
  const [postpartum, pregnant] = [fit.limits.includes('postpartum'), fit.limits.includes('pregnant')];
  const level = Math.min(own, postpartum ? 0 : pregnant ? 1 : 2);
  const minutes = Math.min(minutesPerSession, postpartum ? 30 : pregnant ? 45 : 60);
  const days = workoutsOf(schedule);
  const broken = new Set<string>();
  const demand = (rule: string, holds: boolean) => holds || broken.add(rule);

  demand('28 days', days.length === 28);
  days.forEach((day, index) => {
    if (!day) return;
    const before = days[index - 1];
    const below = level - levelRank(day.level);
    demand('her weekdays', !weekdays || weekdays.includes(weekdayOf(schedule.days[index].date)));
    demand('length', day.durationSec >= 45 * minutes && day.durationSec <= 60 * (minutes + 2));
    demand('equipment', missingEquipment(day.equipment, fit.equipment).length === 0);
    demand('limits', suitabilityOf(day.source, catalogue.moveById, fit).lostShare <= 1 / 3);
    demand('not above her level', below >= 0);
    if (fit.limits.length === 0 && day.category === 'strength') demand('at her level', below === 0);
    if (fit.limits.length === 0 && day.category === 'cardio')
      demand('at her level', below <= Number(!day.highImpact));
    demand('recovery', !day.regions.some((region) => before?.regions.includes(region)));
    demand('jumps apart', !(day.highImpact && before?.highImpact));
  });
  for (const week of WEEKS) {
    const workouts = days.slice(7 * (week - 1), 7 * week).filter((day) => day !== undefined);
    const strength = workouts.filter(({ category }) => category === 'strength').length;
    const cardio = workouts.filter(({ category }) => category === 'cardio').length;
    const regions = workouts.flatMap((workout) => workout.regions);
    demand('days a week', workouts.length === daysPerWeek);
    demand('least strength', strength >= (daysPerWeek >= 4 || goal === 'toning' ? 2 : 1));
    demand('most strength', strength <= (age < 18 ? 3 : [3, 4, 5][own]));
    demand('whole body', regions.includes('upper') && regions.includes('lower'));
    demand(
      'goal',
      goal === 'toning' ? strength > cardio && (daysPerWeek < 3 || cardio > 0) : cardio >= strength,
    );
    demand('most demanding', strength + cardio <= [4, 5, 5][own]);
    demand('most jumps', workouts.filter(({ highImpact }) => highImpact).length <= [0, 2, 3][own]);
    demand('pelvic floor', !(pregnant || postpartum) || workouts.some(({ pelvicFloor }) => pelvicFloor));
  }
  return [...broken];
}

/** Her minutes matter only through the listed lengths that they admit, so one of each set stands for the rest. */
const lengths = [...new Set(catalogue.videos.map(({ durationSec }) => durationSec / 60))];
const admitted = (minutes: number) =>
  lengths.filter((length) => length >= 0.75 * minutes && length <= minutes + 2).join();
const MINUTES = [
  ...new Map(Array.from({ length: 51 }, (_, index) => [admitted(10 + index), 10 + index])).values(),
];

const EVERYONE = LEVELS.flatMap((fitnessLevel) =>
  GOALS.flatMap((goal) =>
    [2, 3, 4, 5, 6].flatMap((daysPerWeek) =>
      MINUTES.flatMap((minutesPerSession) =>
        [15, 35, 70].map((age) => ({ age, fitnessLevel, goal, daysPerWeek, minutesPerSession })),
      ),
    ),
  ),
);

function offenders(trainees: Trainee[], check: (trainee: Trainee) => string[]) {
  return trainees
    .flatMap((trainee) => check(trainee).map((rule) => `${rule}: ${JSON.stringify(trainee)}`))
    .slice(0, 10);
}

describe('no hard rule is broken', () => {
  test('by the template, for any level, goal, days, minutes and age', () => {
    expect(
      offenders(EVERYONE, (her) => rulesBroken(templatePlan(requestFor(her), catalogue, stamp))),
    ).toEqual([]);
  });

  // Every step of the search passes the same gate, so a short walk from every start shows as much as a long one.
  test('by the search, for any level, goal, days, minutes and age', () => {
    expect(
      offenders(EVERYONE, (her) => rulesBroken(searchPlan(requestFor(her), catalogue, stamp, 24))),
    ).toEqual([]);
  });

  test('on any choice of weekdays', () => {
    const choices = Array.from({ length: 128 }, (_, bits) =>
      [0, 1, 2, 3, 4, 5, 6].filter((day) => bits & (1 << day)),
    );
    const trainees = choices
      .filter(({ length }) => length >= 2 && length <= 6)
      .flatMap((weekdays) =>
        (['toning', 'endurance'] as const).flatMap((goal) =>
          (['beginner', 'advanced'] as const).map((fitnessLevel) =>
            aProfile({ age: 15, goal, fitnessLevel, weekdays, daysPerWeek: weekdays.length }),
          ),
        ),
      );
    expect(
      offenders(trainees, (her) => rulesBroken(templatePlan(requestFor(her), catalogue, stamp))),
    ).toEqual([]);
  });

  test('by a full search, or once it is fitted to any equipment and limits', () => {
    fc.assert(
      fc.property(anyTrainee, anyFit, (trainee, fit) => {
        const schedule = searchPlan(requestFor(trainee), catalogue, stamp);
        expect(planFaults(schedule, requestFor(trainee), catalogue)).toEqual([]);
        expect(rulesBroken(schedule)).toEqual([]);
        expect(rulesBroken(fitted(schedule, fit), fit)).toEqual([]);
      }),
    );
  });

  test.each([
    ['pregnant', { equipment: [], limits: ['pregnant'] }],
    ['sore all over', { equipment: [], limits: LIMITS.slice(0, 5) }],
    ['under every limit', { equipment: [], limits: [...LIMITS] }],
  ] as [string, Fit][])('for anyone who is %s', (_, fit) => {
    const adults = EVERYONE.filter(({ age, goal }) => age === 35 && goal !== 'endurance');
    const check = (her: Trainee) =>
      rulesBroken(fitted(templatePlan(requestFor(her), catalogue, stamp), fit), fit);
    expect(offenders(adults, check)).toEqual([]);
  });

  test('by any picks from the shortlists', () => {
    fc.assert(
      fc.property(anyTrainee, fc.array(fc.nat(), { minLength: 24, maxLength: 24 }), (trainee, picks) => {
        const request = requestFor(trainee);
        const ids = shortlists(request, catalogue).map(
          ({ videos }, day) => videos[picks[day] % videos.length].id,
        );
        expect(rulesBroken(planFromPicks(ids, request, catalogue, stamp))).toEqual([]);
      }),
    );
  });
});

describe('the search', () => {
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
});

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
      expect(planRequestSchema.safeParse({ ...requestFor(), weekdays }).error?.issues[0].path).toEqual([
        'weekdays',
      ]);
    },
  );
});

describe('a planner’s answer', () => {
  const request = requestFor();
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
