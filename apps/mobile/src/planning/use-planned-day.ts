import { dayFor } from '@coach/core/plan/counting';
import type { PlanDay } from '@coach/core/plan/plan';
import { useRecords } from '@/store/use-records';
import { useToday } from './use-today';

/** The day that the video counts for if she starts it now: today, or one of this week that she is making up. */
export function usePlannedDay(videoId: string, dayId?: string): PlanDay | undefined {
  const today = useToday();
  const plans = useRecords((records) => records.plans);
  const match = dayFor(plans, videoId, today, dayId);
  return match?.ask === false ? match.day : undefined;
}
