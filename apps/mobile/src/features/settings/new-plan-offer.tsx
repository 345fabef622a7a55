import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { GenerationView } from '@/planning/generation-view';
import { useGeneration } from '@/planning/use-generation';
import { goBack } from '@/ui/back-button';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NewPlanOffer(): ReactNode {
  const generation = useGeneration(() => router.dismissTo('/plan'));
  return (
    <Screen title="Profile saved" back narrow>
      {generation.status === 'idle' ? (
        <EmptyState
          icon={CalendarSync}
          title="Shall I make a plan to match?"
          message="Your plan was made for your earlier answers. A new one replaces it from today, and your history stays."
          action={{ label: 'Make a new plan', onPress: () => generation.renew() }}
        >
          <Button variant="secondary" label="Keep my plan" onPress={goBack} />
        </EmptyState>
      ) : (
        <GenerationView generation={generation} />
      )}
    </Screen>
  );
}
