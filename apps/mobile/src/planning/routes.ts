import type { PlanDay } from '@coach/core/plan/plan';
import { router } from 'expo-router';
import { videoRoute } from '@/media/video-routes';

/** Her choices for today only. */
export interface Adjustments {
  easier?: boolean;
  shorter?: boolean;
}

export function playDay({ id, videoId = '' }: PlanDay, { easier, shorter }: Adjustments = {}): void {
  router.push(
    videoRoute('/player', videoId, {
      day: id,
      ...(easier && { easier: '1' }),
      ...(shorter && { shorter: '1' }),
    }),
  );
}

/** Her log of the day if she has one, and otherwise the page of its video. */
export function openDay({ id, videoId = '' }: PlanDay, logId?: string): void {
  if (logId) router.push({ pathname: '/log/[id]', params: { id: logId } });
  else router.push(videoRoute('/video', videoId, { day: id }));
}
