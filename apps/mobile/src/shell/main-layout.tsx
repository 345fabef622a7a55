import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlanKeeper } from '@/planning/use-plan-keeper';
import { ReminderKeeper } from '@/reminding/reminder-keeper';
import { useRecords } from '@/store/use-records';
import { KeeperBoundary } from './keeper-boundary';

/** Every screen that needs a profile. Without one, and so after "Delete all my data", she is in Onboarding. */
export function MainLayout(): ReactNode {
  const onboarded = useRecords((records) => records.profile !== null);
  return onboarded ? <MainStack /> : <Redirect href="/onboarding" />;
}

function PlanKeeper(): ReactNode {
  usePlanKeeper();
  return null;
}

function MainStack(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <KeeperBoundary keeps="your plan">
        <PlanKeeper />
      </KeeperBoundary>
      <KeeperBoundary keeps="your reminders">
        <ReminderKeeper />
      </KeeperBoundary>
    </>
  );
}
