import type { CalendarDate } from '@coach/core/calendar/date';
import { nearbyDate } from '@coach/core/calendar/nearby-date';
import { workoutsAfter } from '@coach/core/plan/days';
import type { Schedule } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from '@/ui/surface';
import { WorkoutRow } from './workout-row';

export function NextWorkout({ schedule, today }: { schedule: Schedule; today: CalendarDate }): ReactNode {
  const [day] = workoutsAfter(schedule, today);
  if (!day) return null;
  return (
    <Surface tone="fill" padding={0} style={styles.card}>
      <WorkoutRow plan={schedule.plan} day={day} when={`Up next · ${nearbyDate(day.date, today)}`} />
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { paddingLeft: 8, paddingRight: 12 } });
