import { hostPosition } from '@coach/core/live/sync/room';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { newCheckpoint } from '@/playback/checkpoints';
import type { Seat } from './seat';

/** Where her player starts, for a new session and after a reload. */
export function startingPoint(
  { client, sessionId, role, video }: Seat,
  stored: Checkpoint | null,
): { checkpoint: Checkpoint; playing: boolean } {
  const own = stored?.liveSessionId === sessionId ? stored : undefined;
  const checkpoint = {
    ...(own ?? newCheckpoint({ videoId: video.id, cut: {}, liveSessionId: sessionId })),
    together: true,
  };
  const { playback, partner } = client.state.getState().room ?? {};
  if (!playback) return { checkpoint, playing: true };

  // A host who comes back to a guest who played on joins her there. With nobody there, nothing has been played.
  const guestHasGone = role === 'host' && (partner?.status ?? 'disconnected') === 'disconnected';
  if (guestHasGone)
    return { checkpoint: { ...checkpoint, positionSec: (own ?? playback).positionSec }, playing: false };
  return {
    checkpoint: { ...checkpoint, positionSec: hostPosition(playback, client.clock.now()) },
    playing: playback.playing,
  };
}
