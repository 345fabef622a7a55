import type { Move } from '@coach/core/catalogue/move';
import type { Timeline } from '@coach/core/cut/timeline';
import type { ReactNode } from 'react';
import { usePanelSize } from '@/playback/panel-size';
import { PlaybackLayout } from '@/playback/playback-layout';
import { Readout } from '@/playback/readout';
import type { Playback } from '@/playback/use-playback';
import { MoveControls } from './move-controls';
import { NextMove } from './next-move';
import { PlaceInWorkout } from './place-in-workout';

interface Props {
  playback: Playback;
  timeline: Timeline;
  onEase: (move: Move) => void;
  onClose: () => void;
}

export function CoachPlayer({ playback, timeline, onEase, onClose }: Props): ReactNode {
  const { landscape } = usePanelSize();
  return (
    <PlaybackLayout
      playback={playback}
      onClose={onClose}
      onSeek={playback.controller.seek}
      onStopSigns={playback.controller.pause}
      header={<PlaceInWorkout playback={playback} />}
      controls={<MoveControls playback={playback} timeline={timeline} onEase={onEase} />}
    >
      <Readout playback={playback} />
      {!landscape && <NextMove playback={playback} />}
    </PlaybackLayout>
  );
}
