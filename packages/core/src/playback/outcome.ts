import type { Checkpoint } from '../records/checkpoint';
import type { LogAnswer, WorkoutLog } from '../records/log';

/** Less than this was a glance, which another workout may replace unasked. */
const WORTH_KEEPING_SEC = 30;

export const isWorthKeeping = ({ playedSec }: Checkpoint): boolean => playedSec >= WORTH_KEEPING_SEC;

/** Such a workout counts as completed only if she says so. */
export const playedUnderHalf = ({ playedSec }: Checkpoint, durationSec: number): boolean =>
  playedSec < durationSec / 2;

export function logOf(
  checkpoint: Checkpoint,
  title: string,
  answer: LogAnswer,
  planDayId: string | undefined,
): WorkoutLog {
  const { id, videoId, startedAt, date, liveSessionId, playedSec } = checkpoint;
  return {
    id,
    videoId,
    title,
    planDayId,
    liveSessionId,
    startedAt,
    date,
    durationSec: Math.round(playedSec),
    ...answer,
  };
}
