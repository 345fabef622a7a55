import { z } from 'zod';
import { GOALS } from '../profile/profile';
import { traineeSchema } from '../profile/schemas';
import { PLAN_DAYS, PLAN_WEEKS, TENTHS } from './plan';

const baselineSchema = z.object({ sets: z.int().positive(), reps: z.int().positive() });

export const planDaySchema = z.object({
  id: z.string().min(1),
  planId: z.string().min(1),
  week: z.int().min(1).max(PLAN_WEEKS),
  /** The offset within the plan week, not a calendar weekday. */
  dayIndex: z.int().min(0).max(6),
  date: z.iso.date(),
  videoId: z.string().min(1).optional(),
  isRest: z.boolean(),
  targetSets: z.int().positive().optional(),
  targetReps: z.int().positive().optional(),
  /** Only a workout day ever leaves `pending`. */
  status: z.enum(['pending', 'done', 'missed', 'skipped']),
  /** The sets and reps at factor 1.0. Targets always come from here, so rounding never builds up. */
  baseline: baselineSchema.optional(),
  /** She chose this day by hand, so adaptation changes only its targets. */
  edited: z.boolean().optional(),
  /** The workout that she took off this day, kept so that she can put it back. */
  removedVideoId: z.string().optional(),
  /** The planner's workout, while fitting has put another in its place. */
  plannedVideoId: z.string().optional(),
});

export const reasonSchema = z.enum([
  'new_plan',
  'went_well',
  'steady',
  'too_little_to_tell',
  'missed_days',
  'felt_hard',
  'her_choice',
]);

export const offerSchema = z.enum(['pick_up', 'level_up', 'step_up']);

export const paceSchema = z.object({
  tenths: z.int().min(TENTHS.min).max(TENTHS.max),
  /** Levels above or below her own. */
  levelShift: z.int().min(-1).max(1),
  reason: reasonSchema,
  /** The offers that she turned down that week. */
  declined: z.array(offerSchema).optional(),
});

export const planSchema = z.object({
  id: z.string().min(1),
  /** Empty in a planner's answer, since no planner learns who she is. */
  profileId: z.string(),
  goal: z.enum(GOALS),
  startDate: z.iso.date(),
  weeks: z.literal(PLAN_WEEKS),
  difficultyFactor: z
    .number()
    .min(TENTHS.min / 10)
    .max(TENTHS.max / 10),
  manuallyEdited: z.boolean(),
  source: z.enum(['ai', 'template']),
  status: z.enum(['active', 'completed', 'replaced']),
  createdAt: z.iso.datetime(),
  /** Her answers when the plan was made. Her profile may have changed since. */
  trainee: traineeSchema,
  /** One for week 1, and one more for each week settled. The fifth is where her next plan starts. */
  paces: z.tuple([paceSchema], paceSchema),
});

export const scheduleSchema = z.object({ plan: planSchema, days: z.array(planDaySchema).max(PLAN_DAYS) });
