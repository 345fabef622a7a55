import type { Catalogue } from '@coach/core/catalogue/catalogue';
import type { Video } from '@coach/core/catalogue/video';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import type { ReactNode } from 'react';
import { AfterWorkout } from '@/playback/after-workout';
import { useWorkout } from '@/playback/use-workout';
import { useChangeRecords } from '@/store/use-records';
import { goBack } from '@/ui/back-button';
import { CoachPlayer } from './coach-player';
import { FilmPlayer } from './film-player';

interface Props {
  start: Checkpoint;
  video: Video;
  catalogue: Catalogue;
}

/** One workout, from where it starts or resumes to her log. */
export function WorkoutSession({ start, video, catalogue }: Props): ReactNode {
  const change = useChangeRecords();
  const { playback, stopped, current, stop, resume, ease } = useWorkout(start, video, catalogue);
  const { controller, timeline, durationSec } = playback;

  function close(): void {
    const hasNeverLoaded = controller.state.getState().buffering && controller.playedSec() === 0;
    if (!hasNeverLoaded) return stop();
    controller.pause();
    change(() => ({ checkpoint: null }));
    goBack();
  }

  if (stopped)
    return <AfterWorkout checkpoint={current()} video={video} durationSec={durationSec} onResume={resume} />;
  if (!timeline) return <FilmPlayer playback={playback} onClose={close} />;
  return <CoachPlayer playback={playback} timeline={timeline} onEase={ease} onClose={close} />;
}
