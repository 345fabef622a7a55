import { dayOn, daysOfWeek } from '@coach/core/plan/days';
import { openWeek } from '@coach/core/plan/pace';
import { PLAN_WEEKS, type Schedule } from '@coach/core/plan/plan';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/planning/use-today';
import { useLayout } from '@/ui/layout';
import { Inline, Stack } from '@/ui/stack';
import { DayList } from './day-list';
import { DayPreview } from './day-preview';
import { WeekPace } from './week-pace';
import { WeekTabs } from './week-tabs';

export function PlanWeeks({ schedule }: { schedule: Schedule }): ReactNode {
  const { plan } = schedule;
  const today = useToday();
  const hasTwoPanes = useLayout().size === 'laptop';
  const [week, setWeek] = useState(dayOn(schedule, today)?.week ?? Math.min(openWeek(plan), PLAN_WEEKS));
  const [chosenDate, setChosenDate] = useState(today);

  const workouts = daysOfWeek(schedule, week).filter((day) => day.videoId);
  const previewed = hasTwoPanes
    ? (workouts.find(({ date }) => date >= chosenDate) ?? workouts[0])
    : undefined;

  return (
    <Inline gap={24} align="flex-start">
      <Stack grow gap={12}>
        <WeekTabs schedule={schedule} week={week} onChange={setWeek} />
        <WeekPace plan={plan} week={week} />
        <DayList
          schedule={schedule}
          week={week}
          today={today}
          preview={previewed && { day: previewed, show: ({ date }) => setChosenDate(date) }}
        />
      </Stack>
      {previewed && <DayPreview plan={plan} day={previewed} />}
    </Inline>
  );
}
