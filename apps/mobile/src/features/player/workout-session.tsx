import type { Catalogue } from '@coach/core/catalogue/catalogue';
import type { Move } from '@coach/core/catalogue/move';
import { isWorkout, type Video } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { useMemo, useState, type ReactNode } from 'react';
import { AfterWorkout } from '@/playback/after-workout';
import { progressOf } from '@/playback/checkpoints';
import { useCheckpoint } from '@/playback/use-checkpoint';
import { usePlayback, usePlaybackState } from '@/playback/use-playback';
import { useChangeRecords, useRecords } from '@/store/use-records';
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
  const fit = useRecords((records) => records.fit);
  const change = useChangeRecords();
  const [choices, setChoices] = useState(start.cut);
  const [hasLeft, setHasLeft] = useState(start.stopped === true);

  const timeline = useMemo(
    () => (isWorkout(video) ? cut(video, catalogue, { ...choices, fit }) : null),
    [video, catalogue, choices, fit],
  );
  const playback = usePlayback(video, timeline, { ...start, playing: !start.stopped });
  const { controller, durationSec } = playback;
  const hasEnded = usePlaybackState(playback, ({ ended }) => ended);

  const stopped = hasLeft || hasEnded;
  const checkpoint = useMemo(
    () => ({ ...start, cut: choices, together: false, stopped }),
    [start, choices, stopped],
  );
  useCheckpoint(checkpoint, controller);

  function close(): void {
    controller.pause();
    const hasNeverLoaded = controller.state.getState().buffering && controller.playedSec() === 0;
    if (!hasNeverLoaded) return setHasLeft(true);
    change(() => ({ checkpoint: null }));
    goBack();
  }

  function resume(): void {
    setHasLeft(false);
    controller.play();
  }

  const ease = ({ id }: Move): void =>
    setChoices({ ...choices, easedMoves: [...(choices.easedMoves ?? []), id] });

  if (stopped) {
    return (
      <AfterWorkout
        checkpoint={{ ...checkpoint, ...progressOf(controller) }}
        video={video}
        durationSec={durationSec}
        onResume={hasEnded ? undefined : resume}
      />
    );
  }
  if (!timeline) return <FilmPlayer playback={playback} onClose={close} />;
  return <CoachPlayer playback={playback} timeline={timeline} onEase={ease} onClose={close} />;
}
