import { levelRank } from '../catalogue/terms';
import { isWorkout, type Video } from '../catalogue/video';
import { suitabilityOf } from '../cut/suitability';
import type { Fit } from '../profile/fit';
import { mapDays } from './days';
import { withReplacement, withWeekMended, type Mending } from './mend';
import { levelOfWeek, openWeek, paceOf, retargeted } from './pace';
import { WEEKS, type Plan, type PlanDay, type Schedule } from './plan';
import { herBrief, type Brief, type Fitting } from './rules/brief';
import { candidateOf, lineupOf, type Candidate, type Lineup } from './rules/candidate';
import { mixFaults, workoutFault } from './rules/hard-rules';

/** The day takes the workout's baseline. In a level-up week it keeps its sets: harder moves are step enough. */
export function dayWith(day: PlanDay, { video, baseline }: Candidate, plan: Plan, fit: Fit): PlanDay {
  const isLevelUp = levelRank(levelOfWeek(plan, day.week, fit)) > levelRank(plan.trainee.fitnessLevel);
  const keptSets = isLevelUp ? day.baseline?.sets : undefined;
  return {
    ...day,
    videoId: video.id,
    baseline: baseline && { ...baseline, sets: keptSets ?? baseline.sets },
  };
}

const hasHerHand = ({ days }: Schedule, week: number): boolean =>
  days.some((day) => day.edited && day.week === week);

function mendingOf(schedule: Schedule, lineup: Lineup, brief: Brief): Mending {
  const isHers = (week: number): boolean => hasHerHand(schedule, week);
  const excused = WEEKS.filter((week) => isHers(week) || isHers(week - 1))
    .flatMap((week) => mixFaults(lineup, week, brief))
    .filter(({ kind }) => kind !== 'no_pelvic_floor');
  return {
    brief,
    isHers,
    isExcused: ({ kind, week }) => excused.some((fault) => fault.kind === kind && fault.week === week),
  };
}

/** A film cannot be cut, so one that does not suit her limits stays out of her plan even if she picks it. */
export function isBarred(video: Video, { catalogue, fit }: Fitting): boolean {
  return !isWorkout(video) && suitabilityOf(video, catalogue.moveById, fit).limits.length > 0;
}

function mustGo(day: PlanDay, workout: Candidate, brief: Brief): boolean {
  return day.edited ? isBarred(workout.video, brief) : workoutFault(workout, day.week, brief) !== undefined;
}

/**
 * Replaces the workouts still ahead of her that have been withdrawn or that her equipment, limits or level rule
 * out, and sets their targets. A plan that already fits comes back as it is. After `levelMoved`, workouts that
 * were fine at the old level follow her to the new one as well.
 */
export function refitted(schedule: Schedule, fitting: Fitting, { levelMoved = false } = {}): Schedule {
  const { plan, days } = schedule;
  const brief = herBrief(plan, fitting);
  let lineup = lineupOf(days, fitting.catalogue);
  const mending = mendingOf(schedule, lineup, brief);

  days.forEach((day, index) => {
    if (!day.videoId || day.status === 'done' || day.week < openWeek(plan)) return;
    const workout = lineup[index];
    if (!workout && fitting.catalogueIsPartial) return;
    const isLeftBehind =
      levelMoved &&
      !day.edited &&
      day.status === 'pending' &&
      workout?.video.level !== brief.levelOf(day.week);
    if (!workout || isLeftBehind || mustGo(day, workout, brief))
      lineup = withReplacement(lineup, index, mending);
  });

  for (const week of WEEKS.slice(openWeek(plan) - 1)) {
    const isUnknown = days.some((day, index) => day.week === week && day.videoId && !lineup[index]);
    if (isUnknown) continue;
    const isFree = (day: PlanDay): boolean => day.week === week && day.status === 'pending' && !day.edited;
    const freeDays = days.flatMap((day, index) => (day.videoId && isFree(day) ? index : []));
    lineup = withWeekMended(lineup, week, freeDays, mending);
  }

  const replaced = mapDays(schedule, (day, index) => {
    const workout = lineup[index];
    if (!workout || workout.video.id === day.videoId) return day;
    return { plannedVideoId: day.videoId, ...dayWith(day, workout, plan, fitting.fit) };
  });
  return retargeted(replaced, fitting.fit);
}

/**
 * Fits her plan anew from the planner's own workouts, so that an answer given and taken back leaves no trace.
 * A week that she has arranged herself keeps what she arranged it around.
 */
export function refittedAfresh(schedule: Schedule, fitting: Fitting): Schedule {
  if (schedule.plan.status !== 'active') return schedule;
  const asPlanned = mapDays(schedule, (day) => {
    const { plannedVideoId = '', ...rest } = day;
    const video = fitting.catalogue.videoById.get(plannedVideoId);
    if (!video || day.status !== 'pending' || hasHerHand(schedule, day.week)) return day;
    return { ...rest, videoId: video.id, baseline: candidateOf(video, fitting.catalogue).baseline };
  });
  return refitted(asPlanned, fitting, { levelMoved: paceOf(schedule.plan).levelShift !== 0 });
}

/** The schedule under a plan whose pace has changed. */
export function repaced(schedule: Schedule, plan: Plan, fitting: Fitting): Schedule {
  const levelOf = (each: Plan): string => levelOfWeek(each, openWeek(each), fitting.fit);
  return refitted({ plan, days: schedule.days }, fitting, {
    levelMoved: levelOf(plan) !== levelOf(schedule.plan),
  });
}
