import { isWorthKeeping } from '@coach/core/playback/outcome';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactNode } from 'react';
import { useVideo } from '@/media/catalogue';
import { useRecordStore } from '@/store/use-records';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatMinutes } from '@/ui/format';
import { Screen } from '@/ui/screen';
import { resumeRoute } from './checkpoints';

interface Props {
  /** A checkpoint of this live session is the same workout, and no reason to ask. */
  liveSessionId?: string;
  /** The new workout. */
  children: ReactNode;
}

/** There is one checkpoint, so a new workout waits until she has settled one that is still unlogged. */
export function OneWorkoutAtATime({ liveSessionId, children }: Props): ReactNode {
  const { records, change } = useRecordStore();
  const [earlier, setEarlier] = useState(() => records().checkpoint);
  const video = useVideo(earlier?.videoId);
  const isSameSession = liveSessionId !== undefined && earlier?.liveSessionId === liveSessionId;
  if (!earlier || isSameSession || !isWorthKeeping(earlier)) return children;

  function open(checkpoint: Checkpoint): void {
    if (change(() => ({ checkpoint }))) router.replace(resumeRoute(checkpoint));
  }

  const canResume = video !== undefined && !earlier.stopped;
  return (
    <Screen title="Before you start" back narrow>
      <EmptyState
        icon={CirclePause}
        title="One workout is still open"
        message={`You did ${formatMinutes(earlier.playedSec)} of ${video?.title ?? 'it'}, and it is not logged yet.`}
      >
        {canResume && <Button label="Resume" onPress={() => open(earlier)} />}
        <Button
          label="Log it"
          variant={canResume ? 'secondary' : 'primary'}
          onPress={() => open({ ...earlier, stopped: true })}
        />
        <Button label="Discard it and start" variant="danger" onPress={() => setEarlier(null)} />
      </EmptyState>
    </Screen>
  );
}
