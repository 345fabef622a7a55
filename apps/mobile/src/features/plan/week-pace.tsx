import { levelOfWeek, openWeek, tenthsOfWeek } from '@coach/core/plan/pace';
import type { Plan } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { ReasonNote } from '@/planning/reason-note';
import { useRecords } from '@/store/use-records';
import { factsLine } from '@/ui/format';
import { LEVEL_LABEL } from '@/ui/labels';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** The week's level and factor, and the reason for them. */
export function WeekPace({ plan, week }: { plan: Plan; week: number }): ReactNode {
  const fit = useRecords((records) => records.fit);
  const factor = (tenthsOfWeek(plan, week, fit) / 10).toFixed(1);
  const outlook = week > openWeek(plan) ? 'Adapts as you go' : undefined;
  return (
    <Stack gap={4}>
      <Text variant="label" color="muted">
        {factsLine([LEVEL_LABEL[levelOfWeek(plan, week, fit)], `Difficulty ${factor}`, outlook])}
      </Text>
      <ReasonNote plan={plan} week={week} />
    </Stack>
  );
}
