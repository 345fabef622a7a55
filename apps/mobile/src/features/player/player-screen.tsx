import { isWorthKeeping } from '@coach/core/playback/outcome';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useVideo } from '@/media/catalogue';
import { usePlannedDay } from '@/planning/use-planned-day';
import { AfterWorkout } from '@/playback/after-workout';
import { newCheckpoint } from '@/playback/checkpoints';
import { useRecordStore } from '@/store/use-records';
import { MissingWorkout, UnfinishedWorkout } from './before-workout';
import { useCatalogueWith } from './use-catalogue-with';
import { WorkoutSession } from './workout-session';

type Params = { id: string; day?: string; easier?: string; shorter?: string; resume?: string };

function Workout({ start }: { start: Checkpoint }): ReactNode {
  const catalogue = useCatalogueWith(start.videoId);
  const video = catalogue.videoById.get(start.videoId);
  // Its video was withdrawn while the app was closed, but what she did of it can still be logged.
  if (!video) return <AfterWorkout checkpoint={start} video={video} durationSec={start.positionSec} />;
  return <WorkoutSession start={start} video={video} catalogue={catalogue} />;
}

/** Settles which workout to play, a new one or the one under way, and then plays it. */
export function PlayerScreen(): ReactNode {
  const { id, day, easier, shorter, resume } = useLocalSearchParams<Params>();
  const video = useVideo(id);
  const planned = usePlannedDay(id, day);
  const store = useRecordStore();
  const [underWay] = useState(() => store.records().checkpoint);

  const fresh = (): Checkpoint =>
    newCheckpoint({
      videoId: id,
      planDayId: planned?.day.id,
      cut: { targets: planned?.targets, easier: easier === '1', shorter: shorter === '1' },
    });
  const [start, setStart] = useState(resume ? underWay : null);

  if (start) return <Workout start={start} />;
  if (resume) return <Redirect href="/" />;
  if (!video) return <MissingWorkout />;
  if (underWay && isWorthKeeping(underWay)) {
    return <UnfinishedWorkout checkpoint={underWay} onOpen={setStart} onDiscard={() => setStart(fresh())} />;
  }
  setStart(fresh());
  return null;
}
