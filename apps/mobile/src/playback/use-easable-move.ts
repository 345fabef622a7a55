import { clipPath, clipsOfMove, type Move } from '@coach/core/catalogue/move';
import { segmentAt } from '@coach/core/playback/moment';
import { useDownloadProgress } from '@/media/downloads';
import { usePlaybackState, type Playback } from './use-playback';

/** The move in hand, if it has an easier version that would play without waiting for the download. */
export function useEasableMove(playback: Playback): Move | undefined {
  const { timeline } = playback;
  const segment = usePlaybackState(
    playback,
    ({ positionSec }) => timeline && segmentAt(timeline, positionSec),
  );
  const { done } = useDownloadProgress(segment?.easier ? clipsOfMove(segment.easier).map(clipPath) : []);
  return segment?.easier && done ? segment.move : undefined;
}
