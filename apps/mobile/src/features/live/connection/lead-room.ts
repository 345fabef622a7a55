import { LIVE_TIMING } from '@coach/core/live/timing';
import type { PlaybackController } from '@/playback/controller';
import type { RoomClient } from './room-client';

/** A player takes a moment to get going, so the position sent with a change is soon sent again. */
const CONFIRM_AFTER_MS = 350;

/** Tells the room what the host's player does, until the returned function is called. */
export function leadRoom(client: RoomClient, controller: PlaybackController): () => void {
  let confirmation: ReturnType<typeof setTimeout> | undefined;

  function beat(): void {
    const { playing, buffering, failed } = controller.state.getState();
    client.heartbeat(playing && !buffering && !failed, controller.position());
    client.setStatus(playing && !failed ? 'active' : 'paused');
  }

  const unsubscribe = controller.state.subscribe((now, before) => {
    if (now.playing !== before.playing) client.command(now.playing ? 'play' : 'pause', now.positionSec);
    else if (now.buffering !== before.buffering) beat();
    else return;

    clearTimeout(confirmation);
    confirmation = setTimeout(beat, CONFIRM_AFTER_MS);
  });
  const heartbeat = setInterval(beat, LIVE_TIMING.heartbeatMs);

  return () => {
    unsubscribe();
    clearInterval(heartbeat);
    clearTimeout(confirmation);
  };
}
