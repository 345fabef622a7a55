import { z } from 'zod';
import { DAYS_IN_WEEK, weekdayOf } from '../calendar/date';
import type { Catalogue } from '../catalogue/catalogue';
import { STANDARD_FIT } from '../profile/fit';
import { buildSchedule, type Stamp } from './build';
import { PLAN_DAYS, type PlanDay, type Schedule } from './plan';
import type { PlanRequest } from './request';
import { plannersBrief } from './rules/brief';
import { lineupOf, weekAt } from './rules/candidate';
import { faultOf, type Fault } from './rules/fault';
import { faultsOf } from './rules/hard-rules';
import { scoreOf } from './rules/soft-rules';
import { planDaySchema, planSchema } from './schemas';

function dayFaults({ videoId, week, date }: PlanDay, request: PlanRequest): Fault[] {
  if (!videoId) return [];
  if (!request.videos.some(({ id }) => id === videoId)) {
    return [faultOf('unknown_video', week, { id: videoId, title: videoId })];
  }
  return request.weekdays?.includes(weekdayOf(date)) === false ? [faultOf('wrong_calendar', week)] : [];
}

/** The hard rules that a planner's answer breaks. Her equipment and limits are no planner's fault. */
export function planFaults({ days }: Schedule, request: PlanRequest, catalogue: Catalogue): Fault[] {
  const brief = { ...plannersBrief(request, catalogue), fit: STANDARD_FIT };
  return [...days.flatMap((day) => dayFaults(day, request)), ...faultsOf(lineupOf(days, catalogue), brief)];
}

export function planScore({ days }: Schedule, request: PlanRequest, catalogue: Catalogue): number {
  return scoreOf(lineupOf(days, catalogue), plannersBrief(request, catalogue));
}

const answerSchema = z.object({
  plan: planSchema.pick({ source: true }),
  days: z.array(planDaySchema.pick({ week: true, dayIndex: true, videoId: true })).length(PLAN_DAYS),
});

/**
 * The plan in a planner's answer, unless the answer is malformed or breaks a hard rule. Only its choice of
 * workouts is taken: ids, dates, targets and statuses are worked out afresh.
 */
export function planInAnswer(
  answer: unknown,
  request: PlanRequest,
  catalogue: Catalogue,
  stamp: Stamp,
): Schedule | undefined {
  const { data } = answerSchema.safeParse(answer);
  if (!data) return undefined;

  const days = data.days.sort((a, b) => a.week - b.week || a.dayIndex - b.dayIndex);
  const hasEachDay = days.every(
    (day, index) => day.week === weekAt(index) && day.dayIndex === index % DAYS_IN_WEEK,
  );
  const knowsEachVideo = days.every(({ videoId }) => !videoId || catalogue.videoById.has(videoId));
  if (!hasEachDay || !knowsEachVideo) return undefined;

  const schedule = buildSchedule(lineupOf(days, catalogue), request, stamp, data.plan.source);
  return planFaults(schedule, request, catalogue).length === 0 ? schedule : undefined;
}
