import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlanKeeper } from '@/planning/use-plan-keeper';
import { ReminderKeeper } from '@/reminding/reminder-keeper';
import { useRecords } from '@/store/use-records';

/** Every screen that needs a profile. Without one, and so after "Delete all my data", she is in Onboarding. */
export function MainLayout(): ReactNode {
  const onboarded = useRecords((records) => records.profile !== null);
  return onboarded ? <MainStack /> : <Redirect href="/onboarding" />;
}

function MainStack(): ReactNode {
  usePlanKeeper();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ReminderKeeper />
    </>
  );
}
