import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useVideo } from '@/media/catalogue';
import { useRecords } from '@/store/use-records';
import { formatCountdown } from '@/ui/format';
import { Note } from '@/ui/note';
import { resumeRoute } from './checkpoints';

/** Leads back to a workout that she neither logged nor discarded, as when the app was killed. */
export function ResumeNote(): ReactNode {
  const checkpoint = useRecords((records) => records.checkpoint);
  const video = useVideo(checkpoint?.videoId);
  if (!checkpoint) return null;

  const onPress = (): void => router.push(resumeRoute(checkpoint));
  if (checkpoint.stopped || !video) {
    return (
      <Note icon={NotebookPen} action={{ label: 'Log it', onPress }}>
        {video?.title ?? 'Your last workout'} isn’t logged yet.
      </Note>
    );
  }
  return (
    <Note icon={CirclePlay} action={{ label: 'Resume', onPress }}>
      You left {video.title} at {formatCountdown(Math.floor(checkpoint.positionSec))}.
    </Note>
  );
}
