import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found" back narrow>
      <EmptyState
        icon={Compass}
        title="There’s nothing at this address"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
