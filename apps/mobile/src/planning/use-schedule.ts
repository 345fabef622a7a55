import { currentSchedule } from '@coach/core/plan/days';
import type { Schedule } from '@coach/core/plan/plan';
import { useChangeRecords, useRecords } from '@/store/use-records';

export const useSchedule = (): Schedule | undefined => useRecords(({ plans }) => currentSchedule(plans));

/** Changes the plan that she is following, and says whether that was saved. */
export function useChangeSchedule(): (recipe: (schedule: Schedule) => Schedule) => boolean {
  const change = useChangeRecords();
  return (recipe) =>
    change(({ plans }) => {
      const current = currentSchedule(plans);
      return { plans: plans.map((schedule) => (schedule === current ? recipe(schedule) : schedule)) };
    });
}
