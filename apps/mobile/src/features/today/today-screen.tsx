import { longDate } from '@coach/core/calendar/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveButton } from '@/account/live-button';
import { GenerationView } from '@/planning/generation-view';
import { NoPlanCard } from '@/planning/no-plan-card';
import { useGeneration } from '@/planning/use-generation';
import { useSchedule } from '@/planning/use-schedule';
import { useToday } from '@/planning/use-today';
import { ResumeNote } from '@/playback/resume-note';
import { Screen } from '@/ui/screen';
import { ActivePlan } from './active-plan';
import { RecapCard } from './recap-card';
import { useGreeting } from './use-greeting';

export function TodayScreen(): ReactNode {
  const today = useToday();
  const header = { label: longDate(today), title: useGreeting() };
  const schedule = useSchedule();
  const generation = useGeneration(() => router.navigate('/plan'));

  if (generation.status !== 'idle') {
    return (
      <Screen {...header}>
        <GenerationView generation={generation} />
      </Screen>
    );
  }
  if (schedule?.plan.status === 'active') {
    return (
      <Screen {...header}>
        <ResumeNote />
        <ActivePlan schedule={schedule} today={today} />
      </Screen>
    );
  }
  return (
    <Screen narrow {...header}>
      <ResumeNote />
      {schedule ? <RecapCard schedule={schedule} generation={generation} /> : <NoPlanCard />}
      <LiveButton label="Train with a friend" />
    </Screen>
  );
}
