import type { Video } from '@coach/core/catalogue/video';
import type { Timeline } from '@coach/core/cut/timeline';
import { momentAt, type Moment } from '@coach/core/playback/moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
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

/** A new timeline of the same length carries on from the same place. Playing does not redraw the caller. */
export function usePlayback(video: Video, timeline: Timeline | null, start: PlaybackStart): Playback {
  const { durationSec } = timeline ?? video;
  const [controller] = useState(() => new PlaybackController(durationSec, start));

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && controller.pause(),
    );
    return () => subscription.remove();
  }, [controller]);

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
