import type { z } from 'zod';
import { DAYS_IN_WEEK } from '../calendar/date';
import type {
  offerSchema,
  paceSchema,
  planDaySchema,
  planSchema,
  reasonSchema,
  scheduleSchema,
} from './schemas';

export const PLAN_WEEKS = 4;
export const PLAN_DAYS = PLAN_WEEKS * DAYS_IN_WEEK;
export const WEEKS = [1, 2, 3, 4] as const;

/** The difficulty factor is counted in whole tenths, because in floats 1 + 0.1 + 0.1 exceeds 1.2. */
export const TENTHS = { min: 7, standard: 10, max: 13 } as const;

/** A workout day has a `videoId`. A day with neither that nor `isRest` is one that she emptied. */
export type PlanDay = z.infer<typeof planDaySchema>;

export type Reason = z.infer<typeof reasonSchema>;

export type Offer = z.infer<typeof offerSchema>;

/** How hard a week is, and why. */
export type Pace = z.infer<typeof paceSchema>;

export type Plan = z.infer<typeof planSchema>;

/** A plan with its days in date order: what a planner answers, and what her phone stores. */
export type Schedule = z.infer<typeof scheduleSchema>;
