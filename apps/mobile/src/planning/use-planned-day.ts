import type { Targets } from '@coach/core/cut/timeline';
import { dayFor } from '@coach/core/plan/counting';
import { targetsOf } from '@coach/core/plan/pace';
import type { PlanDay } from '@coach/core/plan/plan';
import { useMemo } from 'react';
import { useRecords } from '@/store/use-records';
import { useToday } from './use-today';

export interface PlannedDay {
  day: PlanDay;
  targets: Targets;
}

/** The day that the video counts for if she starts it now: today, or one of this week that she is making up. */
export function usePlannedDay(videoId: string, dayId?: string): PlannedDay | undefined {
  const plans = useRecords((records) => records.plans);
  const fit = useRecords((records) => records.fit);
  const today = useToday();

  return useMemo(() => {
    const match = dayFor(plans, videoId, today, dayId);
    if (!match || match.ask) return undefined;
    return { day: match.day, targets: targetsOf(match.schedule.plan, match.day, fit) };
  }, [plans, fit, today, videoId, dayId]);
}
