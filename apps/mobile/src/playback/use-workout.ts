import type { Catalogue } from '@coach/core/catalogue/catalogue';
import type { Move } from '@coach/core/catalogue/move';
import { isWorkout, type Video } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { useMemo, useState } from 'react';
import { useRecords } from '@/store/use-records';
import { progressOf } from './checkpoints';
import { useCheckpoint } from './use-checkpoint';
import { usePlayback, usePlaybackState, type Playback } from './use-playback';

interface WorkoutUnderWay {
  playback: Playback;
  /** It has ended or she has ended it, and her log comes next. */
  stopped: boolean;
  /** The checkpoint as of now. */
  current: () => Checkpoint;
  stop: () => void;
  /** Missing once there is nothing left to play. */
  resume: (() => void) | undefined;
  ease: (move: Move) => void;
}

/** Plays her cut of a video from a checkpoint, and keeps the checkpoint until she has logged it. */
export function useWorkout(
  start: Checkpoint,
  video: Video,
  catalogue: Catalogue,
  playing = !start.stopped,
): WorkoutUnderWay {
  const fit = useRecords((records) => records.fit);
  const [choices, setChoices] = useState(start.cut);
  const [hasLeft, setHasLeft] = useState(start.stopped === true);

  const timeline = useMemo(
    () => (isWorkout(video) ? cut(video, catalogue, { ...choices, fit }) : null),
    [video, catalogue, choices, fit],
  );
  const playback = usePlayback(video, timeline, { ...start, playing });
  const { controller } = playback;
  const hasEnded = usePlaybackState(playback, ({ ended }) => ended);

  const stopped = hasLeft || hasEnded;
  const checkpoint = useMemo(() => ({ ...start, cut: choices, stopped }), [start, choices, stopped]);
  useCheckpoint(checkpoint, controller);

  function stop(): void {
    controller.pause();
    setHasLeft(true);
  }

  function resume(): void {
    setHasLeft(false);
    controller.play();
  }

  return {
    playback,
    stopped,
    current: () => ({ ...checkpoint, ...progressOf(controller) }),
    stop,
    resume: hasEnded ? undefined : resume,
    ease: ({ id }) => setChoices({ ...choices, easedMoves: [...(choices.easedMoves ?? []), id] }),
  };
}
