import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Themed } from './themed';
import { useCrashReport } from './use-crash-report';

function ErrorScreen({ error, retry, children }: ErrorBoundaryProps & { children?: ReactNode }): ReactNode {
  useCrashReport(error);
  return (
    <Screen title="Something went wrong" narrow>
      <EmptyState
        icon={LifeBuoy}
        title="Your records are safe"
        message="I couldn’t show this screen. Your plan and your saved workouts are still on this device."
        action={{ label: 'Try again', onPress: () => void retry() }}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}

/** Takes the place of one screen. The tabs and every other screen still work, even if this one never does. */
export function ScreenError(props: ErrorBoundaryProps): ReactNode {
  const isToday = usePathname() === '/';
  return (
    <ErrorScreen {...props}>
      <Button
        variant="secondary"
        label={isToday ? 'Go to Library' : 'Go to Today'}
        onPress={() => leaveFor(isToday ? '/library' : '/')}
      />
    </ErrorScreen>
  );
}

function leaveFor(tab: string): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.replace(tab);
}

/** Takes the place of the whole app, so it can count on none of the providers. */
export function AppError(props: ErrorBoundaryProps): ReactNode {
  return (
    <Themed>
      <ErrorScreen {...props} />
    </Themed>
  );
}
