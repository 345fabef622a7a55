import { bestOf } from '../best-of';
import { levelRank } from '../catalogue/terms';
import { isWorkout } from '../catalogue/video';
import { sumOf } from '../numbers';
import { AGE } from '../profile/profile';
import { PLAN_WEEKS } from './plan';
import type { Brief } from './rules/brief';
import { sameKind, weekAt, withWorkout, workoutsIn, type Candidate, type Lineup } from './rules/candidate';
import type { Fault } from './rules/fault';
import { mixFaults } from './rules/hard-rules';
import { daysShortOfHerSeries } from './rules/series';
import { scoreOf } from './rules/soft-rules';

export interface Mending {
  brief: Brief;
  /** A fault that her own edit brought. Other days are not changed to make up for it. */
  isExcused: (fault: Fault) => boolean;
  /** Whether she has had a hand in that week. */
  isHers: (week: number) => boolean;
}

function seriesCost(lineup: Lineup, week: number, { brief, isHers }: Mending): number {
  return isHers(week) ? 0 : daysShortOfHerSeries(workoutsIn(lineup, week), brief.trainee, brief.fit);
}

/** A week's last day touches the next week, so that week's faults count too. */
function faultCost(lineup: Lineup, week: number, { brief, isExcused }: Mending): number {
  const weeks = week < PLAN_WEEKS ? [week, week + 1] : [week];
  const faults = weeks.flatMap((each) => mixFaults(lineup, each, brief));
  return sumOf(faults, (fault) => (isExcused(fault) ? 0 : fault.weight));
}

interface Change {
  before: Candidate | null;
  after: Candidate;
  lineup: Lineup;
}

/** Never a film: the server sees which she streams, and one that it did not plan would point to her limits. */
function changesAt(lineup: Lineup, index: number, brief: Brief): Change[] {
  const before = lineup[index] ?? null;
  return brief
    .poolOf(weekAt(index))
    .filter(({ video }) => isWorkout(video))
    .map((after) => ({ before, after, lineup: withWorkout(lineup, index, after) }));
}

function bestChange(changes: Change[], week: number, mending: Mending): Lineup | undefined {
  const { brief } = mending;
  const best = bestOf(
    changes,
    ({ lineup }) => faultCost(lineup, week, mending),
    ({ before, after }) => before !== null && !sameKind(before, after),
    ({ after }) => after.highImpact && brief.trainee.age >= AGE.senior,
    ({ lineup, after }) => workoutsIn(lineup, week).filter(({ video }) => video === after.video).length,
    ({ before, after }) => (before ? before.role !== after.role : after.role === 'recovery'),
    ({ lineup }) => seriesCost(lineup, week, mending),
    ({ after }) => -levelRank(after.video.level),
    ({ lineup }) => -scoreOf(lineup, brief),
  );
  return best?.lineup;
}

/** Gives one day the workout that suits her and its week best. */
export function withReplacement(lineup: Lineup, index: number, mending: Mending): Lineup {
  return bestChange(changesAt(lineup, index, mending.brief), weekAt(index), mending) ?? lineup;
}

/** Changes the free days of a week, one at a time, for as long as that mends a fault or brings in her series. */
export function withWeekMended(lineup: Lineup, week: number, freeDays: number[], mending: Mending): Lineup {
  const faults = faultCost(lineup, week, mending);
  const series = seriesCost(lineup, week, mending);
  if (faults + series === 0) return lineup;

  const bringsHerSeries = ({ before, after, lineup: changed }: Change): boolean =>
    before?.role === after.role &&
    !workoutsIn(lineup, week).some(({ video }) => video === after.video) &&
    seriesCost(changed, week, mending) < series;
  const helps = (change: Change): boolean => {
    if (bringsHerSeries(change)) return faultCost(change.lineup, week, mending) <= faults;
    return faults > 0 && faultCost(change.lineup, week, mending) < faults;
  };
  const changes = freeDays.flatMap((index) => changesAt(lineup, index, mending.brief)).filter(helps);
  const better = bestChange(changes, week, mending);
  return better ? withWeekMended(better, week, freeDays, mending) : lineup;
}
