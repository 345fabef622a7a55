import { hasClipsOf } from '@coach/core/cut/clips';
import type { Timeline } from '@coach/core/cut/timeline';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { downloadStore } from './downloads';

/** Lets the screen settle, and spares the work when she is only passing through. */
const LINGER_MS = 400;

/**
 * Gets the cut that Start would play ready while she reads about it. Start calls the returned function in
 * case she was quicker, so that the clips are read while the Player opens.
 */
export function useStitchAhead(timeline: Timeline | undefined): () => void {
  const { mediaFiles } = useServices();
  const isFocused = useIsFocused();
  const isHeld = useStore(downloadStore, ({ held }) => timeline && hasClipsOf(timeline, held));

  const stitchNow = useCallback(() => {
    if (timeline && isHeld) mediaFiles.stitchAhead?.(timeline);
  }, [mediaFiles, timeline, isHeld]);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(stitchNow, LINGER_MS);
    return () => clearTimeout(timer);
  }, [stitchNow, isFocused]);

  return stitchNow;
}
