import { localDate } from '@coach/core/calendar/date';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { videoRoute } from '@/media/video-routes';
import { newId } from '@/store/new-id';
import type { PlaybackController } from './controller';

/** A workout that starts now. */
export function newCheckpoint(
  start: Pick<Checkpoint, 'videoId' | 'cut' | 'planDayId' | 'liveSessionId'>,
): Checkpoint {
  const now = new Date();
  return {
    ...start,
    id: newId(),
    startedAt: now.toISOString(),
    date: localDate(now),
    positionSec: 0,
    playedSec: 0,
  };
}

export function progressOf(controller: PlaybackController): Pick<Checkpoint, 'positionSec' | 'playedSec'> {
  return { positionSec: controller.position(), playedSec: controller.playedSec() };
}

/** Where she carries on from the stored checkpoint. */
export function resumeRoute({ videoId, liveSessionId, together, stopped }: Checkpoint): string {
  if (liveSessionId && together && !stopped) return `/live/session/${encodeURIComponent(liveSessionId)}`;
  return videoRoute('/player', videoId, { resume: '1' });
}
