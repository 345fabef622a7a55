import { isWorthKeeping } from '@coach/core/playback/outcome';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { Redirect, router, useFocusEffect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useVideoRoute } from '@/media/video-routes';
import { useRoutedCut } from '@/planning/use-routed-cut';
import { AfterWorkout } from '@/playback/after-workout';
import { newCheckpoint } from '@/playback/checkpoints';
import { UnfinishedWorkout } from '@/playback/unfinished-workout';
import { useRecordStore } from '@/store/use-records';
import { MissingWorkout } from '@/ui/missing-workout';
import { useCatalogueWith } from './use-catalogue-with';
import { WorkoutSession } from './workout-session';

const resumeOnReload = (): void => router.setParams({ resume: '1' });

function Workout({ start, isNew }: { start: Checkpoint; isNew?: boolean }): ReactNode {
  useFocusEffect(resumeOnReload);
  const catalogue = useCatalogueWith(start.videoId);
  const video = catalogue.videoById.get(start.videoId);
  if (video) return <WorkoutSession start={start} video={video} catalogue={catalogue} />;
  if (isNew) return <MissingWorkout />;
  // Its video was withdrawn while the app was closed, but what she did of it can still be logged.
  return <AfterWorkout checkpoint={start} video={undefined} durationSec={start.positionSec} />;
}

function NewWorkout(): ReactNode {
  const { videoId } = useVideoRoute();
  const { day, choices } = useRoutedCut();
  const [start] = useState(() => newCheckpoint({ videoId, planDayId: day?.id, cut: choices }));
  return <Workout start={start} isNew />;
}

export function PlayerScreen(): ReactNode {
  const route = useVideoRoute();
  const { records } = useRecordStore();
  const [earlier, setEarlier] = useState<Checkpoint | null>(() => {
    const { checkpoint } = records();
    // Whatever she resumes here, she does by herself.
    return checkpoint && { ...checkpoint, together: false };
  });
  const [isResuming, setIsResuming] = useState(route.resume === '1');

  function resume(checkpoint: Checkpoint): void {
    setEarlier(checkpoint);
    setIsResuming(true);
  }

  if (isResuming) return earlier ? <Workout start={earlier} /> : <Redirect href="/" />;
  if (earlier && isWorthKeeping(earlier)) {
    return <UnfinishedWorkout checkpoint={earlier} onOpen={resume} onDiscard={() => setEarlier(null)} />;
  }
  return <NewWorkout />;
}
