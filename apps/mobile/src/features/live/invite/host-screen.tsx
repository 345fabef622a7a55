import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { OnlineButton } from '@/account/online-button';
import { useServices } from '@/services/services';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { LiveGate } from '../live-gate';
import { Waiting } from '../waiting';
import { useAdmission } from './use-admission';

/** Creates a session and moves on to its lobby. */
export function HostScreen(): ReactNode {
  return <LiveGate>{(displayName) => <Hosting displayName={displayName} />}</LiveGate>;
}

function Hosting({ displayName }: { displayName: string }): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const { liveSessions } = useServices();
  const { enter, failure } = useAdmission();
  const host = (): void => enter((token) => liveSessions.host(token, { videoId, displayName }));

  const hostOnArrival = useEffectEvent(host);
  useEffect(() => hostOnArrival(), []);

  return (
    <Screen narrow back title="Train with a friend">
      {failure ? (
        <EmptyState
          icon={CloudOff}
          title={failure}
          message="I couldn’t make your invite. Your own workouts still work."
        >
          <OnlineButton label="Retry" onPress={host} />
        </EmptyState>
      ) : (
        <Waiting label="Making your invite" />
      )}
    </Screen>
  );
}
