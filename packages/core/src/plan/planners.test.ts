import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { PLAN_START } from '../../test/plans';
import { aProfile } from '../../test/records';
import { anyFit, anyTrainee } from '../../test/trainees';
import { weekdayOf } from '../calendar/date';
import { LEVELS, levelRank } from '../catalogue/terms';
import { traitsOf } from '../catalogue/traits';
import { suitabilityOf } from '../cut/suitability';
import { LIMITS, missingEquipment, type Fit } from '../profile/fit';
import { GOALS, type Trainee } from '../profile/profile';
import { planFaults } from './judge';
import { WEEKS, type Schedule } from './plan';
import { planRequest } from './request';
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
      offenders(EVERYONE, (her) => rulesBroken(searchPlan(requestFor(her), catalogue, stamp, 12))),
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
  ] as [string, Fit][])('at any level and length for a woman who is %s', (_, fit) => {
    const adults = EVERYONE.filter(
      (her) => her.age === 35 && her.goal !== 'endurance' && her.daysPerWeek % 2 === 0,
    );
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
