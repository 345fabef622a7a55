import type { Checkpoint } from '@coach/core/records/checkpoint';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useVideo } from '@/media/catalogue';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatMinutes } from '@/ui/format';
import { Screen } from '@/ui/screen';

interface Props {
  checkpoint: Checkpoint;
  onOpen: (checkpoint: Checkpoint) => void;
  onDiscard: () => void;
}

/** Only one workout can be under way, and a new one must not cost her the last unasked. */
export function UnfinishedWorkout({ checkpoint, onOpen, onDiscard }: Props): ReactNode {
  const video = useVideo(checkpoint.videoId);
  const canResume = video !== undefined && !checkpoint.stopped;
  return (
    <Screen title="Before you start" back narrow>
      <EmptyState
        icon={CirclePause}
        title="One workout is still open"
        message={`You did ${formatMinutes(checkpoint.playedSec)} of ${video?.title ?? 'it'}, and it isn’t logged yet.`}
      >
        {canResume && <Button label="Resume" onPress={() => onOpen(checkpoint)} />}
        <Button
          label="Log it"
          variant={canResume ? 'secondary' : 'primary'}
          onPress={() => onOpen({ ...checkpoint, stopped: true })}
        />
        <Button label="Discard it and start" variant="danger" onPress={onDiscard} />
      </EmptyState>
    </Screen>
  );
}
