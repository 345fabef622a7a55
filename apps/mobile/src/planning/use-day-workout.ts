import { isWorkout, type Video } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import type { Swap, Timeline } from '@coach/core/cut/timeline';
import { targetsOf } from '@coach/core/plan/pace';
import type { Plan, PlanDay } from '@coach/core/plan/plan';
import type { WorkoutLog } from '@coach/core/records/log';
import { useMemo } from 'react';
import { useRecords } from '@/store/use-records';
import { formatMinutes } from '@/ui/format';
import type { Adjustments } from './routes';
import { useFitting } from './use-fitting';

interface DayWorkout {
  title: string;
  /** Missing once the video has been withdrawn. */
  video?: Video;
  /** The length of her cut or, on a done day, of what she did. */
  length?: string;
  timeline?: Timeline;
  swaps?: Swap[];
  log?: WorkoutLog;
}

/** What a workout day shows. A done day shows the workout that counted for it, planned or not. */
export function useDayWorkout(plan: Plan, day: PlanDay, { easier, shorter }: Adjustments = {}): DayWorkout {
  const { catalogue, fit } = useFitting();
  const log = useRecords(({ logs }) =>
    day.status === 'done'
      ? logs.find(({ planDayId, completed }) => completed && planDayId === day.id)
      : undefined,
  );

  return useMemo(() => {
    const video = catalogue.videoById.get(log?.videoId ?? day.videoId ?? '');
    if (log) return { title: log.title, video, length: formatMinutes(log.durationSec), log };
    if (!video) return { title: 'Workout not available' };

    const targets = targetsOf(plan, day, fit);
    const timeline = isWorkout(video) ? cut(video, catalogue, { fit, targets, easier, shorter }) : undefined;
    const length = formatMinutes((timeline ?? video).durationSec);
    return { title: video.title, video, length, timeline, swaps: timeline?.swaps };
  }, [catalogue, fit, plan, day, log, easier, shorter]);
}
