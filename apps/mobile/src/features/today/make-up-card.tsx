import { weekdayOf } from '@coach/core/calendar/date';
import { weekdayName } from '@coach/core/calendar/format';
import type { Plan, PlanDay } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { playDay } from '@/planning/routes';
import { useEditDay } from '@/planning/use-edit-day';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { WorkoutRow } from './workout-row';

export function MakeUpCard({ plan, day }: { plan: Plan; day: PlanDay }): ReactNode {
  const editDay = useEditDay();
  return (
    <Surface gap={4}>
      <Text variant="strong" level={2}>
        There’s still time this week
      </Text>
      <WorkoutRow plan={plan} day={day} when={`From ${weekdayName(weekdayOf(day.date))}`} />
      <Columns min={110}>
        <Button variant="secondary" label="Make it up" onPress={() => playDay(day)} />
        <Button variant="secondary" label="Skip" onPress={() => editDay(day, { type: 'skip' })} />
      </Columns>
    </Surface>
  );
}
