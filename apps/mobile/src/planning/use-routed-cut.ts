import { targetsOf } from '@coach/core/plan/pace';
import type { PlanDay } from '@coach/core/plan/plan';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import { useMemo } from 'react';
import { useVideoRoute } from '@/media/video-routes';
import { useRecords } from '@/store/use-records';
import { usePlannedDay } from './use-planned-day';
import { useSchedule } from './use-schedule';

interface RoutedCut {
  /** The day that the video would count for now or, failing that, the day by which she came. */
  day?: PlanDay;
  choices: Checkpoint['cut'];
}

/** The cut that the address asks for. A day's card, Video Detail and the Player must all agree on it. */
export function useRoutedCut(): RoutedCut {
  const { videoId, day: dayId, easier, shorter } = useVideoRoute();
  const schedule = useSchedule();
  const fit = useRecords((records) => records.fit);
  const day =
    usePlannedDay(videoId, dayId) ??
    schedule?.days.find((each) => each.id === dayId && each.videoId === videoId);

  return useMemo(() => {
    const targets = schedule && day && targetsOf(schedule.plan, day, fit);
    return { day, choices: { targets, easier: easier === '1', shorter: shorter === '1' } };
  }, [schedule, day, fit, easier, shorter]);
}
