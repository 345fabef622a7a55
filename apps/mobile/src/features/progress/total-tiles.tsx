import { totalsOf } from '@coach/core/progress/totals';
import { useMemo, type ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { Columns } from '@/ui/columns';
import { Stat } from '@/ui/stat';

export function TotalTiles(): ReactNode {
  const logs = useRecords((records) => records.logs);
  const plans = useRecords((records) => records.plans);
  const { workouts, completionRate, streak } = useMemo(() => totalsOf({ logs, plans }), [logs, plans]);
  const rate =
    completionRate === null ? { value: '–' } : { value: Math.round(completionRate * 100), unit: '%' };
  return (
    <Columns min={88}>
      <Stat label={workouts === 1 ? 'Workout' : 'Workouts'} value={workouts} />
      <Stat label="Completed" {...rate} />
      <Stat label="Streak" value={streak} />
    </Columns>
  );
}
