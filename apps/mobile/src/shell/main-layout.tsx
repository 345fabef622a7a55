import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlanKeeper } from '@/planning/use-plan-keeper';
import { useReminderSync } from '@/reminding/use-reminder-sync';
import { useRecords } from '@/store/use-records';

/** A swipe along the progress bar must not end her workout. */
const WORKOUT = { gestureEnabled: false, animation: 'fade' } as const;

/** Every screen that needs a profile. Without one, and so after "Delete all my data", she is in Onboarding. */
export function MainLayout(): ReactNode {
  const onboarded = useRecords((records) => records.profile !== null);
  return onboarded ? <MainStack /> : <Redirect href="/onboarding" />;
}

function MainStack(): ReactNode {
  usePlanKeeper();
  useReminderSync();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="player/[id]" options={WORKOUT} />
      <Stack.Screen name="live/session/[id]" options={WORKOUT} />
    </Stack>
  );
}
