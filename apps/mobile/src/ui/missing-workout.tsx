import { router } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

export function MissingWorkout(): ReactNode {
  return (
    <Screen title="Workout" back narrow>
      <EmptyState
        icon={VideoOff}
        title="This workout isn’t available"
        message="It may have left the library. There are plenty more to choose from."
        action={{ label: 'Open the Library', onPress: () => router.dismissTo('/library') }}
      />
    </Screen>
  );
}
