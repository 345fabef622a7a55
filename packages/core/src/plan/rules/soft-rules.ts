import { isDemanding } from '../../catalogue/terms';
import { clamp, meanOf, sumOf } from '../../numbers';
import { AGE } from '../../profile/profile';
import { WEEKS } from '../plan';
import type { Brief } from './brief';
import { workoutsIn, type Candidate, type Lineup } from './candidate';
import type { Load } from './week-faults';

interface View extends Brief {
  lineup: Lineup;
  workouts: Candidate[];
  weeks: Candidate[][];
}

/** How well a plan meets one wish, from 0 to 1, or null where the wish is not for her. */
type SoftRule = (view: View) => number | null;

export const MOST_DEMANDING_RUN = 3;
const BALANCE_WORKOUTS = 3;
/** A week's mean effort should rise by about this much, on its scale of ten. */
const WEEKLY_RISE = { best: 0.15, leeway: 1 };
const AMPLE_MOVES_A_WORKOUT = 3;

const share = <T>(items: readonly T[], test: (item: T) => boolean): number | null =>
  meanOf(items, (item) => Number(test(item)));

/** A search scores hundreds of plans, and for so few workouts a Set would cost more than it saved. */
const distinctVideos = (workouts: Candidate[]): number =>
  workouts.filter(({ video }, index) => workouts.findIndex((other) => other.video === video) === index)
    .length;

function longestRun<T>(lineup: Lineup<T>, test: (day: T | null) => boolean): number {
  let longest = 0;
  let run = 0;
  for (const day of lineup) {
    run = test(day) ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

export function longestDemandingRun(lineup: Lineup<Load>): number {
  return longestRun(lineup, (day) => day !== null && isDemanding(day.category));
}

const daysSpreadOut: SoftRule = ({ lineup, workouts }) => {
  const evenGap = Math.ceil((lineup.length - workouts.length) / workouts.length);
  return Math.min(1, evenGap / longestRun(lineup, (day) => day === null));
};

const shortDemandingRuns: SoftRule = ({ lineup }) =>
  Number(longestDemandingRun(lineup) <= MOST_DEMANDING_RUN);

const aRecoveryDay: SoftRule = ({ trainee, weeks }) =>
  trainee.daysPerWeek < 5 ? null : share(weeks, (week) => week.some(({ role }) => role === 'recovery'));

const cardioForHerGoal: SoftRule = ({ trainee, workouts }) => {
  if (trainee.goal === 'toning') return null;
  const style = trainee.goal === 'endurance' ? 'steady' : 'intervals';
  const cardio = workouts.filter(({ role }) => role === 'cardio');
  return share(cardio, ({ cardioStyle }) => cardioStyle === style);
};

const effortBuilds: SoftRule = ({ weeks }) => {
  const efforts = weeks.map((week) => meanOf(week, ({ effort }) => effort) ?? 0);
  const rises = efforts.slice(1).map((effort, before) => effort - (efforts[before] ?? 0));
  return meanOf(rises, (rise) => clamp(1 - Math.abs(rise - WEEKLY_RISE.best) / WEEKLY_RISE.leeway, 0, 1));
};

const noRepeatInAWeek: SoftRule = ({ weeks }) =>
  meanOf(weeks, (week) => 1 / (1 + week.length - distinctVideos(week)));

const fewRepeats: SoftRule = ({ workouts }) => Math.min(1, (distinctVideos(workouts) + 1) / workouts.length);

const manyMoves: SoftRule = ({ workouts }) => {
  const ample = workouts.length * AMPLE_MOVES_A_WORKOUT;
  const moves = new Set<string>();
  for (const { mainMoveIds } of new Set(workouts)) {
    for (const id of mainMoveIds) moves.add(id);
    if (moves.size >= ample) return 1;
  }
  return moves.size / ample;
};

/** Upper-body work brings push and pull, and lower-body work knee and hinge. Each is best done twice a week. */
const patternsInBalance: SoftRule = ({ weeks }) =>
  meanOf(weeks, (week) => {
    const strength = week.filter(({ category }) => category === 'strength');
    const upper = sumOf(strength, ({ regions }) => Number(regions.includes('upper')));
    const lower = sumOf(strength, ({ regions }) => Number(regions.includes('lower')));
    return Math.min(upper, lower, 2) / clamp(strength.length, 1, 2);
  });

const aWorkoutReturns: SoftRule = ({ weeks: [first = [], , , last = []] }) =>
  Number(
    first.some(({ category, video }) => category === 'strength' && last.some((day) => day.video === video)),
  );

const lowImpactFromSixty: SoftRule = ({ trainee, workouts }) =>
  trainee.age < AGE.senior ? null : 1 / (1 + sumOf(workouts, ({ highImpact }) => Number(highImpact)));

/** The first in a week counts for most, so that no week goes without. */
const balanceFromSixty: SoftRule = ({ trainee, weeks }) => {
  if (trainee.age < AGE.senior) return null;
  const wanted = Math.min(BALANCE_WORKOUTS, trainee.daysPerWeek);
  return meanOf(weeks, (week) => {
    const withBalance = week.filter(({ balance }) => balance).length;
    return Math.sqrt(Math.min(1, withBalance / wanted));
  });
};

const atHerLevel: SoftRule = ({ weeks, levelOf }) =>
  meanOf(WEEKS, (week) => {
    const level = levelOf(week);
    return share(weeks[week - 1] ?? [], ({ video }) => video.level === level) ?? 1;
  });

const fillsHerTime: SoftRule = ({ workouts, minutes }) =>
  meanOf(workouts, ({ video }) => Math.min(1, video.durationSec / (minutes * 60)));

const SOFT_RULES: { rule: SoftRule; weight: number }[] = [
  { rule: daysSpreadOut, weight: 2 },
  { rule: shortDemandingRuns, weight: 2 },
  { rule: aRecoveryDay, weight: 2 },
  { rule: cardioForHerGoal, weight: 10 },
  { rule: effortBuilds, weight: 5 },
  { rule: noRepeatInAWeek, weight: 16 },
  { rule: fewRepeats, weight: 10 },
  { rule: manyMoves, weight: 4 },
  { rule: patternsInBalance, weight: 8 },
  { rule: aWorkoutReturns, weight: 5 },
  { rule: lowImpactFromSixty, weight: 10 },
  { rule: balanceFromSixty, weight: 12 },
  { rule: atHerLevel, weight: 6 },
  { rule: fillsHerTime, weight: 6 },
];

/** How well the lineup meets the soft rules that apply to her, from 0 to 100. */
export function scoreOf(lineup: Lineup, brief: Brief): number {
  const workouts = workoutsIn(lineup);
  if (workouts.length === 0) return 0;
  const view = { lineup, workouts, weeks: WEEKS.map((week) => workoutsIn(lineup, week)), ...brief };

  let earned = 0;
  let possible = 0;
  for (const { rule, weight } of SOFT_RULES) {
    const met = rule(view);
    if (met === null) continue;
    earned += weight * met;
    possible += weight;
  }
  return (100 * earned) / possible;
}
