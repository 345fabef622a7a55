import { addDays } from '../calendar/date';
import { dayOn } from './days';
import { faultsIn, holding } from './edits';
import type { PlanDay, Schedule } from './plan';
import type { Fitting } from './rules/brief';
import { lineupOf } from './rules/candidate';

/** The first workout changes places with another of its week that spares yesterday's muscles, if the rules allow. */
function restedFrom(yesterday: PlanDay, fresh: Schedule, fitting: Fitting): Schedule {
  const isTiring = (day: PlanDay): boolean => {
    const [done, next] = lineupOf([yesterday, day], fitting.catalogue);
    return next?.regions.some((region) => done?.regions.includes(region)) ?? false;
  };
  const [first, ...later] = fresh.days;
  if (!first || !isTiring(first)) return fresh;

  const trades = later
    .filter((day) => day.week === 1 && day.videoId && !isTiring(day))
    .map((other) => ({
      plan: fresh.plan,
      days: [holding(first, other), ...later.map((day) => (day === other ? holding(day, first) : day))],
    }));
  const faults = faultsIn(fresh, fitting).length;
  return trades.find((traded) => faultsIn(traded, fitting).length <= faults) ?? fresh;
}

/** A planner knows nothing of the plan that it replaces, so a new plan's first day is joined to it here. */
export function withFirstDayJoined(fresh: Schedule, previous: Schedule, fitting: Fitting): Schedule {
  const { id, startDate } = fresh.plan;
  const today = dayOn(previous, startDate);
  if (today?.status === 'done') {
    // It keeps its id, so that its log follows it.
    const first: PlanDay = { ...today, planId: id, week: 1, dayIndex: 0, edited: undefined };
    return { plan: fresh.plan, days: [first, ...fresh.days.slice(1)] };
  }
  const yesterday = dayOn(previous, addDays(startDate, -1));
  return yesterday?.status === 'done' ? restedFrom(yesterday, fresh, fitting) : fresh;
}
