import { levelRank } from '../catalogue/terms';
import type { Video } from '../catalogue/video';
import type { Fit } from '../profile/fit';
import { capsOf } from './caps';
import { levelOfWeek, openWeek, paceOf, tenthsOfWeek } from './pace';
import { TENTHS, type Plan, type Reason } from './plan';

interface Explanation {
  trend: 'up' | 'down' | 'level';
  text: string;
}

const OPENINGS: Record<Reason, string> = {
  new_plan: 'I’m starting from where you left off',
  went_well: 'Last week went well',
  steady: 'Last week was about right',
  too_little_to_tell: 'Last week was a quiet one',
  missed_days: 'Last week was a lot',
  felt_hard: 'Last week felt very hard',
  her_choice: 'You asked for a step up',
};

const CAP_OPENINGS = { pregnant: 'While you’re pregnant', postpartum: 'While you recover from birth' };

/** What changed in a week and why, in one short sentence. A week that has not begun has none. */
export function explanationOf(plan: Plan, week: number, fit: Fit): Explanation | undefined {
  if (week > openWeek(plan)) return undefined;
  const level = levelOfWeek(plan, week, fit);
  const isFirst = week === 1;
  const step =
    tenthsOfWeek(plan, week, fit) - (isFirst ? TENTHS.standard : tenthsOfWeek(plan, week - 1, fit));
  const opening = OPENINGS[paceOf(plan, week).reason];
  if (isFirst) return step === 0 ? undefined : { trend: 'level', text: `${opening}.` };

  const levelStep = levelRank(level) - levelRank(levelOfWeek(plan, week - 1, fit));
  if (levelStep > 0) return { trend: 'up', text: `${opening}, so I moved you up to ${level}.` };
  if (levelStep < 0) return { trend: 'down', text: `${opening}, so this one has ${level} workouts.` };
  if (step > 0) return { trend: 'up', text: `${opening}, so I added a few reps.` };
  if (step < 0) return { trend: 'down', text: `${opening}, so this one is lighter.` };
  const isLightest = tenthsOfWeek(plan, week, fit) === TENTHS.min;
  return { trend: 'level', text: `${opening}. This one stays ${isLightest ? 'light' : 'the same'}.` };
}

/** Tells her of the caps that pregnancy or a recent birth puts on her plan. */
export function capsExplanation({ trainee, manuallyEdited }: Plan, fit: Fit): string | undefined {
  const caps = capsOf(fit);
  if (!caps.cause) return undefined;
  const level =
    levelRank(trainee.fitnessLevel) > levelRank(caps.level) ? `keep to ${caps.level} workouts, ` : '';
  const length = trainee.minutesPerSession > caps.minutes ? `plan ${caps.minutes} minutes at most, ` : '';
  const edits = manuallyEdited ? ' Days that you changed yourself stay as you set them.' : '';
  return `${CAP_OPENINGS[caps.cause]}, I ${level}${length}add no extra reps and include pelvic-floor work every week.${edits}`;
}

/** The library and a friend can offer her more than her plan would. She may do it, once she knows. */
export function capsWarning({ level, durationSec }: Video, fit: Fit): string | undefined {
  const caps = capsOf(fit);
  const excesses = [
    levelRank(level) > levelRank(caps.level) && 'harder',
    durationSec > caps.minutes * 60 && 'longer',
  ].filter(Boolean);
  if (!caps.cause || excesses.length === 0) return undefined;
  return `${CAP_OPENINGS[caps.cause]}, this is ${excesses.join(' and ')} than I’d plan for you. Go at your own pace, and stop when you’ve had enough.`;
}
