import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Surface } from '@/ui/surface';

export function NoPlanCard(): ReactNode {
  return (
    <Surface radius="panel">
      <EmptyState
        icon={CalendarPlus}
        title="No plan yet"
        message="Answer a few questions and I’ll plan four weeks for you."
        action={{ label: 'Make my plan', onPress: () => router.push('/onboarding') }}
      />
    </Surface>
  );
}
