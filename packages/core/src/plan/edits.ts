import { bestOf } from '../best-of';
import type { CalendarDate } from '../calendar/date';
import { mapDays } from './days';
import { openWeek } from './pace';
import type { Plan, PlanDay, Schedule } from './plan';
import { dayWith, refitted } from './refit';
import { herBrief, type Fitting } from './rules/brief';
import { candidateOf, lineupOf } from './rules/candidate';
import type { Fault } from './rules/fault';
import { faultsOf } from './rules/hard-rules';

export type Edit =
  | { type: 'swap'; videoId: string }
  | { type: 'move'; toDayId: string }
  | { type: 'rest' | 'delete' | 'put_back' | 'skip' | 'unskip' };

/** Done days and settled weeks are history. */
export function isEditable(plan: Plan, day: PlanDay): boolean {
  return plan.status === 'active' && day.week >= openWeek(plan) && day.status !== 'done';
}

/** A workout moves to today or later. A missed one needs a free day, or it would send another into the past. */
export function moveTargets({ plan, days }: Schedule, from: PlanDay, today: CalendarDate): PlanDay[] {
  return days.filter(
    (day) =>
      day.id !== from.id &&
      day.date >= today &&
      isEditable(plan, day) &&
      (from.date >= today || !day.videoId),
  );
}

/** The edits that make sense for a day. */
export function editsFor(schedule: Schedule, day: PlanDay, today: CalendarDate): Edit['type'][] {
  if (!isEditable(schedule.plan, day)) return [];
  if (day.status === 'skipped') return ['unskip'];
  if (day.videoId) {
    const move = moveTargets(schedule, day, today).length > 0 ? (['move'] as const) : [];
    return ['swap', ...move, 'skip', 'rest', 'delete'];
  }
  const putBack = day.removedVideoId ? (['put_back'] as const) : [];
  return day.date >= today ? [...putBack, 'swap'] : [...putBack];
}

/** The day, with what the other day has on it. */
export function holding(day: PlanDay, { videoId, isRest, baseline, removedVideoId }: PlanDay): PlanDay {
  return { ...day, videoId, isRest, baseline, removedVideoId };
}

/** The days that the edit changes. */
function changedDays(
  schedule: Schedule,
  day: PlanDay,
  edit: Edit,
  today: CalendarDate,
  fitting: Fitting,
): PlanDay[] {
  const swappedFor = (videoId = ''): PlanDay[] => {
    const video = fitting.catalogue.videoById.get(videoId);
    const filled = { ...day, videoId, isRest: false, removedVideoId: undefined };
    // Refitting finds a stand-in for a video that was withdrawn while it was off her plan.
    return [
      video ? dayWith(filled, candidateOf(video, fitting.catalogue), schedule.plan, fitting.fit) : filled,
    ];
  };

  switch (edit.type) {
    case 'swap':
      return swappedFor(edit.videoId);
    case 'put_back':
      return swappedFor(day.removedVideoId);
    case 'move': {
      const to = moveTargets(schedule, day, today).find(({ id }) => id === edit.toDayId);
      return to ? [holding(day, to), holding(to, day)] : [];
    }
    default:
      return [{ ...day, videoId: undefined, isRest: edit.type === 'rest', removedVideoId: day.videoId }];
  }
}

/** Applies her edit. One that makes no sense for the day changes nothing. */
export function edited(
  schedule: Schedule,
  dayId: string,
  edit: Edit,
  today: CalendarDate,
  fitting: Fitting,
): Schedule {
  const day = schedule.days.find(({ id }) => id === dayId);
  if (!day || !editsFor(schedule, day, today).includes(edit.type)) return schedule;
  const reopened = (each: PlanDay): PlanDay => ({
    ...each,
    status: each.videoId && each.date < today ? 'missed' : 'pending',
  });

  if (edit.type === 'skip' || edit.type === 'unskip') {
    const changed: PlanDay = edit.type === 'skip' ? { ...day, status: 'skipped' } : reopened(day);
    return refitted(
      mapDays(schedule, (each) => (each === day ? changed : each)),
      fitting,
    );
  }

  const changed = changedDays(schedule, day, edit, today, fitting).map((each) => ({
    ...reopened(each),
    edited: true,
  }));
  if (changed.length === 0) return schedule;
  const days = schedule.days.map((each) => changed.find(({ id }) => id === each.id) ?? each);
  return refitted({ plan: { ...schedule.plan, manuallyEdited: true }, days }, fitting);
}

/** Every hard rule that her plan breaks as it stands. */
export function faultsIn({ plan, days }: Schedule, fitting: Fitting): Fault[] {
  return faultsOf(lineupOf(days, fitting.catalogue), herBrief(plan, fitting));
}

/** The weightiest hard rule that an edit newly breaks. She knows how many workouts she has, so that goes unsaid. */
export function ruleBroken(before: Schedule, after: Schedule, fitting: Fitting): Fault | undefined {
  const known = new Set(faultsIn(before, fitting).map(({ message }) => message));
  const fresh = faultsIn(after, fitting).filter(({ rule, message }) => rule !== 1 && !known.has(message));
  return bestOf(fresh, ({ weight }) => -weight);
}
