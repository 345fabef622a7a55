import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Hero } from '@/planning/hero';
import { openDay } from '@/planning/routes';
import { useDayWorkout } from '@/planning/use-day-workout';
import { Medallion } from '@/ui/medallion';
import { NextWorkout } from './next-workout';

export function DoneHero({ schedule, day }: { schedule: Schedule; day: PlanDay }): ReactNode {
  const { title, video, length, log } = useDayWorkout(schedule.plan, day);
  return (
    <Hero
      label="Done for today"
      title={title}
      facts={[length, log && `Effort ${log.effort}`]}
      video={video}
      link={{ label: `Your log of ${title}`, onPress: () => openDay(day, { log }) }}
      action={<Medallion of={Check} tone="accent" />}
    >
      <NextWorkout schedule={schedule} today={day.date} />
    </Hero>
  );
}
