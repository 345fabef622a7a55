import { planDate, plansSettled } from '@coach/core/plan/settle';
import { useLayoutEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useChangeRecords, useRecords } from '@/store/use-records';
import { useClock } from './use-clock';
import { useFitting } from './use-fitting';

/** Keeps her plan in step with the date, her logs, her fit and the catalogue. Mounted once. */
export function usePlanKeeper(): void {
  const change = useChangeRecords();
  const fitting = useFitting();
  const plans = useRecords((records) => records.plans);
  const logs = useRecords((records) => records.logs);
  const underWay = useRecords(
    useShallow(({ checkpoint }) => checkpoint && { startedAt: checkpoint.startedAt, date: checkpoint.date }),
  );
  const date = useClock((now) => planDate(now, underWay));

  // Before the screen is drawn, so that a new date and the plan that it brings appear together.
  useLayoutEffect(() => {
    change((records) => ({
      plans: plansSettled(records.plans, records.logs, date, { ...fitting, fit: records.fit }),
    }));
  }, [change, fitting, plans, logs, date]);
}
