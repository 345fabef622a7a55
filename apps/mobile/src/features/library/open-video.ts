import type { Video } from '@coach/core/catalogue/video';
import { router } from 'expo-router';

export function openVideo({ id }: Video): void {
  router.push({ pathname: '/video/[id]', params: { id } });
}
