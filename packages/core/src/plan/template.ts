import { bestOf } from '../best-of';
import type { Catalogue } from '../catalogue/catalogue';
import { levelRank } from '../catalogue/terms';
import { AGE } from '../profile/profile';
import { buildSchedule, type Stamp } from './build';
import { WEEKS, type Schedule } from './plan';
import type { PlanRequest } from './request';
import { plannersBrief, type Brief } from './rules/brief';
import { weekAt, workoutsIn, type Candidate, type Lineup } from './rules/candidate';
import { weekFaults, type Load } from './rules/week-faults';
import { standardWeek } from './standard-week';

/** Fills the standard week four times over, taking the workouts for each slot in turn. */
export function templateLineup(request: PlanRequest, brief: Brief): Lineup {
  const week = standardWeek(request);
  const slots = WEEKS.flatMap(() => week);
  const lineup: (Candidate | null)[] = [];

  const faultsWith = (workout: Candidate, index: number): number => {
    const draft: Lineup<Load> = [...lineup, workout, ...slots.slice(index + 1)];
    return (
      weekFaults(draft, weekAt(index), request).length + weekFaults(draft, weekAt(index + 1), request).length
    );
  };

  slots.forEach((slot, index) => {
    const chosen =
      slot &&
      bestOf(
        brief.poolOf(weekAt(index)),
        (workout) => workout.role !== slot.role,
        (workout) => faultsWith(workout, index),
        (workout) => workout.highImpact && request.age >= AGE.senior,
        (workout) => workoutsIn(lineup, weekAt(index)).includes(workout),
        (workout) => lineup.filter((earlier) => earlier === workout).length,
        (workout) => -levelRank(workout.video.level),
        (workout) => -workout.video.durationSec,
      );
    lineup.push(chosen ?? null);
  });
  return lineup;
}

/** The standard plan. It needs no server, and is the same for the same answers. */
export function templatePlan(request: PlanRequest, catalogue: Catalogue, stamp: Stamp): Schedule {
  return buildSchedule(
    templateLineup(request, plannersBrief(request, catalogue)),
    request,
    stamp,
    'template',
  );
}
