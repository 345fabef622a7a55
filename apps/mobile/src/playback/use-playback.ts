import type { Video } from '@coach/core/catalogue/video';
import type { Timeline } from '@coach/core/cut/timeline';
import { momentAt, type Moment } from '@coach/core/playback/moment';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';
import { PlaybackController, type PlaybackStart, type PlaybackState } from './controller';
import { useSource, type Load } from './use-source';

export interface Playback {
  video: Video;
  /** Null for a filmed video. */
  timeline: Timeline | null;
  durationSec: number;
  controller: PlaybackController;
  load: Load;
  retry: () => void;
}

/** She may be in another app before the workout begins, and a link can open another screen over it. */
function usePauseWhileAway(controller: PlaybackController): void {
  const isInFront = useIsFocused();
  useEffect(() => {
    function pauseIfAway(state: AppStateStatus): void {
      if (state === 'background' || !isInFront) controller.pause();
    }
    pauseIfAway(AppState.currentState);
    const subscription = AppState.addEventListener('change', pauseIfAway);
    return () => subscription.remove();
  }, [controller, isInFront]);
}

/** A new timeline carries on from the same place. Playing does not redraw the caller. */
export function usePlayback(video: Video, timeline: Timeline | null, start: PlaybackStart): Playback {
  const { durationSec } = timeline ?? video;
  const [controller] = useState(() => new PlaybackController(durationSec, start));
  useEffect(() => controller.setDuration(durationSec), [controller, durationSec]);
  usePauseWhileAway(controller);

  return { video, timeline, durationSec, controller, ...useSource(video, timeline) };
}

export function usePlaybackState<T>({ controller }: Playback, select: (state: PlaybackState) => T): T {
  return useStore(controller.state, select);
}

/** A timeline changes only on whole seconds, so nothing on screen needs more than one redraw a second. */
export function useWholeSeconds(playback: Playback): number {
  return usePlaybackState(playback, ({ positionSec }) => Math.floor(positionSec));
}

export function useMoment(playback: Playback): Moment | null {
  const positionSec = useWholeSeconds(playback);
  return playback.timeline && momentAt(playback.timeline, positionSec);
}
