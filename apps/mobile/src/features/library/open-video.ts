import type { Video } from '@coach/core/catalogue/video';
import { router } from 'expo-router';
import { videoRoute } from '@/media/video-routes';

export function openVideo({ id }: Video): void {
  router.push(videoRoute('/video', id));
}
