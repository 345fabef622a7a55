import { bestOf } from '../best-of';
import { addDays, DAYS_IN_WEEK, weekdayOf } from '../calendar/date';
import type { PlanRequest } from './request';
import { workoutsIn, type Lineup, type Role } from './rules/candidate';
import { longestDemandingRun, MOST_DEMANDING_RUN } from './rules/soft-rules';
import { weekFaults, type Load } from './rules/week-faults';

/** A day's part in the week, before a workout is chosen for it. */
type Slot = Load & { role: Role };

const F: Slot = {
  role: 'full_body',
  category: 'strength',
  regions: ['upper', 'lower', 'core'],
  highImpact: false,
};
const C: Slot = { role: 'cardio', category: 'cardio', regions: [], highImpact: false };
const R: Slot = { role: 'recovery', category: 'yoga', regions: [], highImpact: false };
const _ = null;
const UPPER: Slot = { ...F, role: 'upper', regions: ['upper', 'core'] };
const LOWER: Slot = { ...F, role: 'lower', regions: ['lower'] };

function usualWeek({ goal, daysPerWeek, fitnessLevel }: PlanRequest): Lineup<Slot> {
  const lead = goal === 'toning' ? F : C;
  if (daysPerWeek === 2) return [F, _, _, lead, _, _, _];
  if (daysPerWeek === 3) return [F, _, lead, _, C, _, _];
  if (daysPerWeek === 4) return [F, C, _, F, _, lead, _];
  if (daysPerWeek === 5) return [F, C, F, _, lead, R, _];
  return [F, C, F, R, lead, fitnessLevel === 'beginner' ? R : C, _];
}

/** Every way to lay the slots on her days with no muscles worked two days running. Strength may be split. */
function layouts(slots: Slot[], trains: boolean[], dayBefore: Slot | null = null): Lineup<Slot>[] {
  if (trains.length === 0) return [[]];
  const laterDays = trains.slice(1);
  if (!trains[0]) return layouts(slots, laterDays).map((rest) => [null, ...rest]);

  return [...new Set(slots)].flatMap((slot) => {
    const others = slots.filter((_other, index) => index !== slots.indexOf(slot));
    return (slot === F ? [F, UPPER, LOWER] : [slot])
      .filter(({ regions }) => !regions.some((region) => dayBefore?.regions.includes(region)))
      .flatMap((day) => layouts(others, laterDays, day).map((rest) => [day, ...rest]));
  });
}

/** The usual week for her goal, from the plan's first day, or the same work laid on the weekdays she chose. */
export function standardWeek(request: PlanRequest): Lineup<Slot> {
  const { weekdays, startDate } = request;
  const usual = usualWeek(request);
  if (!weekdays) return usual;

  const trains = Array.from({ length: DAYS_IN_WEEK }, (_day, index) =>
    weekdays.includes(weekdayOf(addDays(startDate, index))),
  );
  // A week follows itself, so each is judged as the second of two.
  const best = bestOf(
    layouts(workoutsIn(usual), trains),
    (week) => weekFaults([...week, ...week], 2, request).length,
    (week) => longestDemandingRun([...week, ...week]) > MOST_DEMANDING_RUN,
    (week) => week.filter((slot) => slot === UPPER || slot === LOWER).length,
  );
  return best ?? usual;
}
