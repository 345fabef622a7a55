import { isWorkout, type Video } from '@coach/core/catalogue/video';
import { hasClipsOf } from '@coach/core/cut/clips';
import { cut } from '@coach/core/cut/cut';
import { downloadedShare, filmOf } from '@coach/core/downloads/download-order';
import type { Fit } from '@coach/core/profile/fit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useCatalogue } from './catalogue';
import { downloadStore, orderOf } from './downloads';

/** Tells whether the device holds a film, or every clip of her cut of a workout. */
export function usePlaysOffline(fit: Fit): (video: Video) => boolean {
  const catalogue = useCatalogue();
  const held = useStore(downloadStore, (state) => state.held);
  return useMemo(() => {
    const hasEveryClip = downloadedShare(orderOf(catalogue), held) === 1;
    return (video) => {
      if (!isWorkout(video)) return held.has(filmOf(video).path);
      return hasEveryClip || hasClipsOf(cut(video, catalogue, { fit }), held);
    };
  }, [catalogue, fit, held]);
}
