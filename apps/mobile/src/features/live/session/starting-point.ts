import { entryPoint } from '@coach/core/live/sync/room';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { newCheckpoint } from '@/playback/checkpoints';
import type { Seat } from '../seat';

/** Where her player starts, for a new session and after a reload. */
export function startingPoint(
  { client, sessionId, video }: Seat,
  stored: Checkpoint | null,
): { checkpoint: Checkpoint; playing: boolean } {
  const own = stored?.liveSessionId === sessionId ? stored : undefined;
  const checkpoint = own ?? newCheckpoint({ videoId: video.id, cut: {}, liveSessionId: sessionId });
  const { positionSec, playing } = entryPoint(client.state.getState().room, {
    serverTime: client.clock.now(),
    durationSec: video.durationSec,
    ownSec: own?.positionSec,
  });
  return { checkpoint: { ...checkpoint, positionSec, together: true }, playing };
}
