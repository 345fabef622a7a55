import type { z } from 'zod';
import type { profileSchema, traineeSchema } from './schemas';

export const GOALS = ['weight_loss', 'toning', 'endurance'] as const;
export type Goal = (typeof GOALS)[number];

export const AGE = { min: 13, max: 100, adult: 18, senior: 60, seated: 75 } as const;
export const DAYS_PER_WEEK = { min: 2, max: 6 } as const;
export const MINUTES_PER_SESSION = { min: 10, max: 60 } as const;

/** All that a planner learns about her. */
export type Trainee = z.infer<typeof traineeSchema>;

export type Profile = z.infer<typeof profileSchema>;
