import { hasClipsOf } from '@coach/core/cut/clips';
import type { Timeline } from '@coach/core/cut/timeline';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { downloadStore } from './downloads';

/** Lets the screen settle, and spares the work when she is only passing through. */
const LINGER_MS = 400;

/** Gets the cut that Start would play ready while she reads about it. */
export function useStitchAhead(timeline: Timeline | undefined): void {
  const { mediaFiles } = useServices();
  const isFocused = useIsFocused();
  const isHeld = useStore(downloadStore, ({ held }) => timeline && hasClipsOf(timeline, held));

  useEffect(() => {
    if (!timeline || !isFocused || !isHeld) return;
    const timer = setTimeout(() => mediaFiles.stitchAhead?.(timeline), LINGER_MS);
    return () => clearTimeout(timer);
  }, [mediaFiles, timeline, isFocused, isHeld]);
}
