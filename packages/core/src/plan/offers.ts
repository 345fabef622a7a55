import { DAYS_IN_WEEK, daysBetween, latestDate, type CalendarDate } from '../calendar/date';
import type { Level } from '../catalogue/terms';
import type { Fit } from '../profile/fit';
import { AGE, type Trainee } from '../profile/profile';
import type { WorkoutLog } from '../records/log';
import { steppedPace } from './adapt';
import type { Stamp } from './build';
import { capsOf } from './caps';
import type { Training } from './counting';
import { currentSchedule } from './days';
import { openWeek, paceOf, shiftedLevel, tenthsOfWeek, withOpenPace } from './pace';
import { TENTHS, type Offer, type Plan, type PlanDay, type Schedule } from './plan';
import { repaced } from './refit';
import { traineeOf } from './request';
import type { Fitting } from './rules/brief';
import { pickedUp, withNewPlan } from './succession';

/** The first workout that she has missed since she last trained, once she has been away a week or more. */
export function stoppedAt(
  { plan, days }: Schedule,
  logs: readonly WorkoutLog[],
  today: CalendarDate,
): PlanDay | undefined {
  const lastTrained = latestDate(logs);
  const lastSeen = lastTrained > plan.startDate ? lastTrained : plan.startDate;
  if (daysBetween(lastSeen, today) < DAYS_IN_WEEK) return undefined;
  return days.find(({ status, date }) => status === 'missed' && date > lastTrained);
}

/** The level above her own, once her factor has reached the top. */
export function levelEarned(plan: Plan, fit: Fit): Level | undefined {
  const next = shiftedLevel(plan.trainee.fitnessLevel, 1);
  const isAtTop = tenthsOfWeek(plan, openWeek(plan), fit) === TENTHS.max;
  return isAtTop && next !== plan.trainee.fitnessLevel ? next : undefined;
}

function hasHeldTwoWeeks(plan: Plan, fit: Fit): boolean {
  const hasRoom = paceOf(plan).tenths < capsOf(fit).tenths;
  return hasRoom && plan.paces.slice(-2).every(({ reason }) => reason === 'steady');
}

function offerDue(
  schedule: Schedule,
  logs: readonly WorkoutLog[],
  today: CalendarDate,
  fit: Fit,
): Offer | undefined {
  const { plan } = schedule;
  if (stoppedAt(schedule, logs, today)) return 'pick_up';
  if (levelEarned(plan, fit) && paceOf(plan).levelShift === 0) return 'level_up';
  return hasHeldTwoWeeks(plan, fit) ? 'step_up' : undefined;
}

/** The one thing to ask her today. An offer that she turns down stays away for the rest of the week. */
export function offerFor(
  schedule: Schedule,
  logs: readonly WorkoutLog[],
  today: CalendarDate,
  fit: Fit,
): Offer | undefined {
  const offer = schedule.plan.status === 'active' ? offerDue(schedule, logs, today, fit) : undefined;
  return offer && paceOf(schedule.plan).declined?.includes(offer) ? undefined : offer;
}

export function withOfferDeclined({ plan, days }: Schedule, offer: Offer): Schedule {
  const pace = paceOf(plan);
  return { plan: withOpenPace(plan, { ...pace, declined: [...(pace.declined ?? []), offer] }), days };
}

/** Her plans once she has said yes to today's offer. */
export function withOfferAccepted(
  { plans, logs }: Training,
  today: CalendarDate,
  fitting: Fitting,
  stamp: Stamp,
): Schedule[] {
  const schedule = currentSchedule(plans);
  const offer = schedule && offerFor(schedule, logs, today, fitting.fit);
  if (!offer) return plans;

  const stop = stoppedAt(schedule, logs, today);
  if (stop)
    return withNewPlan(plans, pickedUp(schedule, stop.week, today, stamp), schedule.plan.profileId, fitting);

  const stepped = steppedPace(schedule.plan, 'her_choice', fitting.fit);
  const plan = withOpenPace(schedule.plan, offer === 'level_up' ? { ...stepped, levelShift: 1 } : stepped);
  return plans.map((each) => (each === schedule ? repaced(schedule, plan, fitting) : each));
}

/** Whether her profile now asks for another plan. A birthday matters only where the rules change with it. */
export function isOutgrown(plan: Plan, profile: Trainee): boolean {
  const answersOf = (trainee: Trainee): string =>
    JSON.stringify({
      ...traineeOf(trainee),
      age: [AGE.adult, AGE.senior, AGE.seated].filter((age) => trainee.age >= age),
    });
  return plan.status === 'active' && answersOf(plan.trainee) !== answersOf(profile);
}
