import type { Video } from '@coach/core/catalogue/video';
import { givenAwayBy } from '@coach/core/live/discretion';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { OnlineButton } from '@/account/online-button';
import { useVideo } from '@/media/catalogue';
import { useVideoRoute } from '@/media/video-routes';
import { useServices } from '@/services/services';
import { useRecords } from '@/store/use-records';
import { EmptyState } from '@/ui/empty-state';
import { MissingWorkout } from '@/ui/missing-workout';
import { Screen } from '@/ui/screen';
import { LiveGate } from '../live-gate';
import { Waiting } from '../waiting';
import { HintQuestion } from './hint-question';
import { useAdmission } from './use-admission';

/** Creates a session and moves on to its lobby. */
export function HostScreen(): ReactNode {
  const asked = useVideo(useVideoRoute().videoId);
  const fit = useRecords((records) => records.fit);
  const [chosen, setChosen] = useState<Video>();
  if (!asked) return <MissingWorkout />;

  const hint = givenAwayBy(asked, fit);
  if (hint && !chosen) return <HintQuestion video={asked} hint={hint} onChoose={setChosen} />;
  const videoId = (chosen ?? asked).id;
  return <LiveGate>{(displayName) => <Hosting videoId={videoId} displayName={displayName} />}</LiveGate>;
}

function Hosting({ videoId, displayName }: { videoId: string; displayName: string }): ReactNode {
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
