import type { PlanDay } from '@coach/core/plan/plan';
import { router } from 'expo-router';

/** Her choices for today only. */
export interface Adjustments {
  easier?: boolean;
  shorter?: boolean;
}

export function playDay({ id, videoId }: PlanDay, { easier, shorter }: Adjustments = {}): void {
  router.push({
    pathname: '/player/[id]',
    params: { id: videoId, day: id, ...(easier && { easier: '1' }), ...(shorter && { shorter: '1' }) },
  });
}

/** Her log of the day if she has one, and otherwise the page of its video. */
export function openDay({ id, videoId }: PlanDay, logId?: string): void {
  if (logId) router.push({ pathname: '/log/[id]', params: { id: logId } });
  else router.push({ pathname: '/video/[id]', params: { id: videoId, day: id } });
}
