import { addDays, DAYS_IN_WEEK } from '../calendar/date';
import { PLAN_WEEKS, TENTHS, type Plan, type PlanDay, type Schedule } from './plan';
import { traineeOf, type PlanRequest } from './request';
import { weekAt, type Lineup } from './rules/candidate';

/** What a new plan needs from outside the rules, which have no clock and no random source. */
export type Stamp = Pick<Plan, 'id' | 'createdAt'>;

/** The day at `index` of a plan, with nothing on it yet. */
export function blankDay(plan: Plan, index: number): PlanDay {
  return {
    id: `${plan.id}-${index + 1}`,
    planId: plan.id,
    week: weekAt(index),
    dayIndex: index % DAYS_IN_WEEK,
    date: addDays(plan.startDate, index),
    isRest: true,
    status: 'pending',
  };
}

export function buildSchedule(
  lineup: Lineup,
  request: PlanRequest,
  stamp: Stamp,
  source: Plan['source'],
): Schedule {
  const plan: Plan = {
    id: stamp.id,
    profileId: '',
    goal: request.goal,
    startDate: request.startDate,
    weeks: PLAN_WEEKS,
    difficultyFactor: 1,
    manuallyEdited: false,
    source,
    status: 'active',
    createdAt: stamp.createdAt,
    trainee: traineeOf(request),
    paces: [{ tenths: TENTHS.standard, levelShift: 0, reason: 'new_plan' }],
  };
  const days = lineup.map((workout, index): PlanDay => {
    if (!workout) return blankDay(plan, index);
    const { video, baseline } = workout;
    const targets = baseline && { baseline, targetSets: baseline.sets, targetReps: baseline.reps };
    return { ...blankDay(plan, index), isRest: false, videoId: video.id, ...targets };
  });
  return { plan, days };
}
