import type { CalendarDate } from '@coach/core/calendar/date';
import { dayOn, daysOfWeek } from '@coach/core/plan/days';
import { isEditable } from '@coach/core/plan/edits';
import { openWeek } from '@coach/core/plan/pace';
import type { Schedule } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { LiveButton } from '@/account/live-button';
import { CapsNote } from '@/planning/caps-note';
import { ReasonNote } from '@/planning/reason-note';
import { Columns } from '@/ui/columns';
import { useLayout } from '@/ui/layout';
import { Stack } from '@/ui/stack';
import { ComingUp } from './coming-up';
import { DayOffHero } from './day-off-hero';
import { DoneHero } from './done-hero';
import { MakeUpCard } from './make-up-card';
import { OfferCard } from './offer-card';
import { WeekCard } from './week-card';
import { WorkoutHero } from './workout-hero';

interface Props {
  schedule: Schedule;
  today: CalendarDate;
}

export function ActivePlan({ schedule, today }: Props): ReactNode {
  const { plan } = schedule;
  const day = dayOn(schedule, today);
  const week = day?.week ?? openWeek(plan);
  const days = daysOfWeek(schedule, week);
  const isWide = useLayout().size !== 'phone';
  const isDone = day?.status === 'done';
  const isDue = day?.videoId !== undefined && !isDone && day.status !== 'skipped';
  const missed = days.filter((each) => each.status === 'missed' && isEditable(plan, each)).at(-1);
  const makeUp = missed && <MakeUpCard plan={plan} day={missed} />;

  return (
    <>
      <ReasonNote plan={plan} week={week} />
      <OfferCard schedule={schedule} today={today} />
      <Columns min={262} gap={12}>
        <Stack gap={12}>
          {isDue && <WorkoutHero key={`${day.id} ${day.videoId}`} plan={plan} day={day} />}
          {isDone && <DoneHero schedule={schedule} day={day} />}
          {!isDue && !isDone && <DayOffHero schedule={schedule} today={today} />}
          <LiveButton label="Train with a friend" videoId={isDue ? day.videoId : undefined} />
        </Stack>
        <Stack gap={12}>
          {!isDue && makeUp}
          <WeekCard days={days} today={today} />
          {isDue && makeUp}
          <CapsNote plan={plan} />
          {isWide && isDue && <ComingUp schedule={schedule} today={today} />}
        </Stack>
      </Columns>
    </>
  );
}
