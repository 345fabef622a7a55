import { totalsOf } from '@coach/core/progress/totals';
import { useMemo, type ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { Columns } from '@/ui/columns';
import { useLayout } from '@/ui/layout';
import { Inline } from '@/ui/stack';
import { Stat } from '@/ui/stat';

export function TotalTiles(): ReactNode {
  const { cramped } = useLayout();
  const logs = useRecords((records) => records.logs);
  const plans = useRecords((records) => records.plans);
  const { workouts, completionRate, streak } = useMemo(() => totalsOf({ logs, plans }), [logs, plans]);
  const rate =
    completionRate === null ? { value: '–' } : { value: Math.round(completionRate * 100), unit: '%' };
  const tiles = [
    <Stat key="workouts" label={workouts === 1 ? 'Workout' : 'Workouts'} value={workouts} />,
    <Stat key="rate" label="Completed" {...rate} />,
    <Stat key="streak" label="Streak" value={streak} />,
  ];
  // Equal thirds of a small phone would break "Completed" in two.
  return cramped ? (
    <Inline wrap gap={8}>
      {tiles}
    </Inline>
  ) : (
    <Columns min={96}>{tiles}</Columns>
  );
}
