import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/services/services';

/** Keeps the display on while the caller's screen is in front. */
export function useKeepAwake(): void {
  const { screenLock } = useServices();
  useFocusEffect(useCallback(() => screenLock.keepAwake(), [screenLock]));
}
