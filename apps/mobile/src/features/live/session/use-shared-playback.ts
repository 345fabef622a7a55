import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePlaybackState, type Playback } from '@/playback/use-playback';
import { followHost } from '../connection/follow-host';
import { leadRoom } from '../connection/lead-room';
import type { Seat } from '../seat';

export interface SharedControls {
  /** Whether she herself has paused. The host pauses both; the guest takes a break and catches up after it. */
  paused: boolean;
  /** What `toggle` would do. */
  label: string;
  pause: () => void;
  toggle: () => void;
  /** Missing while the position is the host's. */
  seek?: (positionSec: number) => void;
}

/** Ties her player to the room, as its leader or its follower. Once the session is over the player is her own. */
export function useSharedPlayback(
  { client, role }: Seat,
  playback: Playback,
  stopped: boolean,
): SharedControls {
  const { controller, durationSec } = playback;
  const follows = useStore(client.state, ({ over }) => role === 'guest' && !over);
  const paused = usePlaybackState(playback, ({ playing }) => !follows && !playing);
  const [onBreak, setOnBreak] = useState(false);
  const isTraining = useIsFocused() && !onBreak && !stopped;

  useEffect(() => {
    if (follows) return;
    controller.setRate(1);
    return leadRoom(client, controller);
  }, [follows, client, controller]);

  useEffect(() => {
    if (!follows) return;
    if (isTraining) return followHost(client, { controller, durationSec }, () => setOnBreak(true));
    controller.pause();
    client.setStatus('paused');
  }, [follows, isTraining, client, controller, durationSec]);

  function seek(positionSec: number): void {
    controller.seek(positionSec);
    client.command('seek', controller.state.getState().positionSec);
  }

  if (!follows) {
    return {
      paused,
      label: paused ? 'Play' : 'Pause',
      pause: controller.pause,
      toggle: controller.toggle,
      seek,
    };
  }
  return {
    paused: onBreak,
    label: onBreak ? 'Catch up' : 'Take a break',
    toggle: () => setOnBreak(!onBreak),
    pause() {
      controller.pause();
      setOnBreak(true);
    },
  };
}
