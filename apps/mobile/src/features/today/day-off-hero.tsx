import type { CalendarDate } from '@coach/core/calendar/date';
import { longDate } from '@coach/core/calendar/format';
import { dayOn } from '@coach/core/plan/days';
import type { Plan, PlanDay, Schedule } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { MoveStill } from '@/media/stills';
import { Hero } from '@/planning/hero';
import { useEditDay } from '@/planning/use-edit-day';
import { Button } from '@/ui/button';
import { NextWorkout } from './next-workout';

const RESTING_POSE = 'easy_seat_with_breath';

function wordsFor(
  { startDate }: Plan,
  day: PlanDay | undefined,
  today: CalendarDate,
): { title: string; line: string } {
  if (today < startDate) {
    return {
      title: `Your plan starts on ${longDate(startDate)}`,
      line: 'If that’s wrong, check this device’s date, or choose Regenerate in Plan.',
    };
  }
  if (day?.status === 'skipped') return { title: 'Skipped today', line: 'It doesn’t count against you.' };
  if (day?.isRest) return { title: 'Rest day', line: 'Rest is part of getting stronger.' };
  return { title: 'Nothing planned', line: 'The day is yours.' };
}

export function DayOffHero({ schedule, today }: { schedule: Schedule; today: CalendarDate }): ReactNode {
  const pose = useCatalogue().moveById.get(RESTING_POSE);
  const editDay = useEditDay();
  const day = dayOn(schedule, today);
  const { title, line } = wordsFor(schedule.plan, day, today);
  return (
    <Hero label="A day off" title={title} facts={[line]} picture={pose && <MoveStill move={pose} />}>
      {day?.status === 'skipped' && (
        <Button
          variant="secondary"
          label="Do it after all"
          onPress={() => editDay(day, { type: 'unskip' })}
        />
      )}
      <NextWorkout schedule={schedule} today={today} />
    </Hero>
  );
}
