import type { CalendarDate } from '../calendar/date';
import type { Catalogue } from '../catalogue/catalogue';
import { isWorkout, type Video } from '../catalogue/video';
import { cut } from '../cut/cut';
import { dayFor } from '../plan/counting';
import { currentSchedule } from '../plan/days';
import { targetsOf } from '../plan/pace';
import type { Schedule } from '../plan/plan';
import type { Fit } from '../profile/fit';

/** In seconds. */
export type LengthOf = (video: Video) => number;

/** How long a video lasts if she starts it today. One that counts for a day of her plan plays that day's targets. */
export function lengthsOn(
  today: CalendarDate,
  plans: readonly Schedule[],
  catalogue: Catalogue,
  fit: Fit,
): LengthOf {
  const planned = new Map<string, number>();
  for (const { videoId = '' } of currentSchedule(plans)?.days ?? []) {
    const video = catalogue.videoById.get(videoId);
    const match = dayFor(plans, videoId, today);
    if (!video || !isWorkout(video) || match?.ask !== false) continue;
    const targets = targetsOf(match.schedule.plan, match.day, fit);
    planned.set(videoId, cut(video, catalogue, { fit, targets }).durationSec);
  }
  return (video) => planned.get(video.id) ?? video.durationSec;
}
