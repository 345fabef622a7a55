import type { PlanDay } from '@coach/core/plan/plan';
import type { WorkoutLog } from '@coach/core/records/log';
import { router } from 'expo-router';
import { videoRoute } from '@/media/video-routes';

/** Her choices for today only. */
export interface Adjustments {
  easier?: boolean;
  shorter?: boolean;
}

function dayRoute(
  screen: '/video' | '/player',
  { id, videoId = '' }: PlanDay,
  { easier, shorter }: Adjustments,
): string {
  return videoRoute(screen, videoId, {
    day: id,
    ...(easier && { easier: '1' }),
    ...(shorter && { shorter: '1' }),
  });
}

export function playDay(day: PlanDay, adjustments: Adjustments = {}): void {
  router.push(dayRoute('/player', day, adjustments));
}

/** Her log of the day if she has one, and otherwise the page of its video. */
export function openDay(
  day: PlanDay,
  { log, ...adjustments }: Adjustments & { log?: WorkoutLog } = {},
): void {
  router.push(log ? { pathname: '/log/[id]', params: { id: log.id } } : dayRoute('/video', day, adjustments));
}
