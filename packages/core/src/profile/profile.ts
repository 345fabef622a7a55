import { z } from 'zod';
import { levelSchema } from '../catalogue/terms';

export const GOALS = ['weight_loss', 'toning', 'endurance'] as const;
export const goalSchema = z.enum(GOALS);
export type Goal = z.infer<typeof goalSchema>;

export const AGE = { min: 13, max: 100, adult: 18, senior: 60 } as const;
const DAYS_PER_WEEK = { min: 2, max: 6 } as const;
export const MINUTES_PER_SESSION = { min: 10, max: 60 } as const;

/** All that a planner learns about her. */
export const traineeSchema = z.object({
  age: z.int().min(AGE.min).max(AGE.max),
  fitnessLevel: levelSchema,
  goal: goalSchema,
  daysPerWeek: z.int().min(DAYS_PER_WEEK.min).max(DAYS_PER_WEEK.max),
  minutesPerSession: z.int().min(MINUTES_PER_SESSION.min).max(MINUTES_PER_SESSION.max),
  /** The calendar weekdays she chose (0 is Sunday), `daysPerWeek` of them. */
  weekdays: z.array(z.int().min(0).max(6)).optional(),
});
export type Trainee = z.infer<typeof traineeSchema>;

export const profileSchema = traineeSchema.extend({
  id: z.string().min(1),
  displayName: z.string().optional(),
  accountId: z.string().optional(),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;
