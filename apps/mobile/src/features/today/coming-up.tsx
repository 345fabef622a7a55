import type { CalendarDate } from '@coach/core/calendar/date';
import { nearbyDate } from '@coach/core/calendar/nearby-date';
import { workoutsAfter } from '@coach/core/plan/days';
import type { Schedule } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { RowGroup } from '@/ui/row-group';
import { WorkoutRow } from './workout-row';

const MOST_SHOWN = 3;

export function ComingUp({ schedule, today }: { schedule: Schedule; today: CalendarDate }): ReactNode {
  const days = workoutsAfter(schedule, today).slice(0, MOST_SHOWN);
  if (days.length === 0) return null;
  return (
    <RowGroup title="Coming up">
      {days.map((day) => (
        <WorkoutRow key={day.id} plan={schedule.plan} day={day} when={nearbyDate(day.date, today)} />
      ))}
    </RowGroup>
  );
}
