import type { Checkpoint } from '@coach/core/records/checkpoint';
import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { usePlannedDay } from '@/planning/use-planned-day';
import { AfterWorkout } from '@/playback/after-workout';
import { newCheckpoint } from '@/playback/checkpoints';
import { OneWorkoutAtATime } from '@/playback/one-workout-at-a-time';
import { useRecordStore } from '@/store/use-records';
import { MissingWorkout } from './missing-workout';
import { useCatalogueWith } from './use-catalogue-with';
import { WorkoutSession } from './workout-session';

type Params = { id: string; day?: string; easier?: string; shorter?: string; resume?: string };

function Workout({ start, isNew }: { start: Checkpoint; isNew?: boolean }): ReactNode {
  const catalogue = useCatalogueWith(start.videoId);
  const video = catalogue.videoById.get(start.videoId);
  if (video) return <WorkoutSession start={start} video={video} catalogue={catalogue} />;
  if (isNew) return <MissingWorkout />;
  // Its video was withdrawn while the app was closed, but what she did of it can still be logged.
  return <AfterWorkout checkpoint={start} video={undefined} durationSec={start.positionSec} />;
}

function NewWorkout({ id, day, easier, shorter }: Params): ReactNode {
  const planned = usePlannedDay(id, day);
  const [start] = useState(() =>
    newCheckpoint({
      videoId: id,
      planDayId: planned?.day.id,
      cut: { targets: planned?.targets, easier: easier === '1', shorter: shorter === '1' },
    }),
  );

  // From here on, reloading the page carries on and does not start again.
  const navigation = useNavigation<{ setParams: (params: Partial<Params>) => void }>();
  useEffect(() => navigation.setParams({ resume: '1' }), [navigation]);

  return <Workout start={start} isNew />;
}

export function PlayerScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const { records } = useRecordStore();
  const [opening] = useState(() => ({ isResuming: params.resume === '1', checkpoint: records().checkpoint }));

  if (opening.isResuming)
    return opening.checkpoint ? <Workout start={opening.checkpoint} /> : <Redirect href="/" />;
  return (
    <OneWorkoutAtATime>
      <NewWorkout {...params} />
    </OneWorkoutAtATime>
  );
}
