import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { TotalTiles } from './total-tiles';

export function NoProgress(): ReactNode {
  return (
    <>
      <TotalTiles />
      <EmptyState
        icon={ChartLine}
        title="Finish a workout to see charts."
        message="I’ll show your minutes and your effort here, week by week."
        action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
      />
    </>
  );
}
