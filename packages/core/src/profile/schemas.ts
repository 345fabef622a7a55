import { z } from 'zod';
import { LEVELS } from '../catalogue/terms';
import { EQUIPMENT, LIMITS } from './fit';
import { AGE, DAYS_PER_WEEK, GOALS, MINUTES_PER_SESSION } from './profile';

export const fitSchema = z.object({ equipment: z.array(z.enum(EQUIPMENT)), limits: z.array(z.enum(LIMITS)) });

export const traineeSchema = z.object({
  age: z.int().min(AGE.min).max(AGE.max),
  fitnessLevel: z.enum(LEVELS),
  goal: z.enum(GOALS),
  daysPerWeek: z.int().min(DAYS_PER_WEEK.min).max(DAYS_PER_WEEK.max),
  minutesPerSession: z.int().min(MINUTES_PER_SESSION.min).max(MINUTES_PER_SESSION.max),
  /** The calendar weekdays she chose (0 is Sunday), `daysPerWeek` of them. */
  weekdays: z.array(z.int().min(0).max(6)).optional(),
});

export const profileSchema = traineeSchema.extend({
  id: z.string().min(1),
  displayName: z.string().optional(),
  accountId: z.string().optional(),
  createdAt: z.iso.datetime(),
});
