import { useEffect, useState } from 'react';
import { usePlaybackState, type Playback } from '@/playback/use-playback';
import { followHost } from '../connection/follow-host';
import { leadRoom } from '../connection/lead-room';
import type { Seat } from './seat';

export interface SharedControls {
  /** Whether she herself has paused. The host pauses both; the guest takes a break and catches up after it. */
  paused: boolean;
  pause: () => void;
  toggle: () => void;
  /** The host's alone. */
  seek?: (positionSec: number) => void;
}

/** Ties her player to the room, as its leader or its follower. */
export function useSharedPlayback(
  { client, role }: Seat,
  playback: Playback,
  stopped: boolean,
): SharedControls {
  const { controller, durationSec } = playback;
  const hosting = role === 'host';
  const hostPaused = usePlaybackState(playback, ({ playing }) => hosting && !playing);
  const [onBreak, setOnBreak] = useState(false);
  const away = !hosting && (onBreak || stopped);

  useEffect(() => {
    if (away) return client.setStatus('paused');
    return hosting ? leadRoom(client, controller) : followHost(client, controller, durationSec);
  }, [away, hosting, client, controller, durationSec]);

  function seek(positionSec: number): void {
    controller.seek(positionSec);
    client.command('seek', controller.state.getState().positionSec);
  }

  function takeBreak(): void {
    setOnBreak(true);
    controller.pause();
  }

  if (hosting) return { paused: hostPaused, pause: controller.pause, toggle: controller.toggle, seek };
  return { paused: onBreak, pause: takeBreak, toggle: onBreak ? () => setOnBreak(false) : takeBreak };
}
