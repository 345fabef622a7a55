import { mapDays } from '../plan/days';
import type { PlanDay, Schedule } from '../plan/plan';
import type { WorkoutLog } from './log';

/** What becomes of a plan that only the other side knows. */
function joining({ plan, days }: Schedule, leading: readonly Schedule[]): Schedule[] {
  const theirDays = leading.flatMap((each) => each.days);
  const isShared = (day: PlanDay): boolean => theirDays.some(({ date }) => date === day.date);
  const isLeftBehind = leading.some(
    (each) => each.plan.status === 'active' || each.plan.startDate > plan.startDate,
  );
  if (!days.some(isShared) && !(plan.status === 'active' && isLeftBehind)) return [{ plan, days }];

  // She missed nothing here while she followed another plan, or after she had moved on from this one.
  const own = days.filter((day) =>
    day.status === 'done' ? !theirDays.some(({ id }) => id === day.id) : !isShared(day),
  );
  const lived = own.slice(0, own.map((day) => day.status).lastIndexOf('done') + 1);
  return lived.length === 0 ? [] : [{ plan: { ...plan, status: 'replaced' }, days: lived }];
}

/** The plans of two devices as one history, with each day done if the merged logs say so. */
export function mergedPlans(
  leading: readonly Schedule[],
  following: readonly Schedule[],
  logs: readonly WorkoutLog[],
): Schedule[] {
  const doneDayIds = new Set(logs.filter((log) => log.completed).map((log) => log.planDayId));
  const asLogged = (schedule: Schedule): Schedule =>
    mapDays(schedule, (day) => {
      const isDone = day.videoId !== undefined && doneDayIds.has(day.id);
      return isDone === (day.status === 'done') ? day : { ...day, status: isDone ? 'done' : 'missed' };
    });

  const known = new Set(leading.map(({ plan }) => plan.id));
  const others = following.filter(({ plan }) => !known.has(plan.id));
  return [
    ...leading.map(asLogged),
    ...others.map(asLogged).flatMap((schedule) => joining(schedule, leading)),
  ];
}
