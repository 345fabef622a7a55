import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * While active, holds up the ways off a screen that the navigator never hears of. The browser's Back goes to
 * `onBack`. Before a reload, or leaving the site, the browser asks in its own words.
 */
export function useBrowserGuard(isActive: boolean, onBack: (carryOn: () => void) => void): void {
  const isFocused = useIsFocused();

  const holdBack = useEffectEvent((event: NavigateEvent) => {
    const { navigation } = window;
    const { index, key } = event.destination;
    const isBack = event.navigationType === 'traverse' && index < (navigation.currentEntry?.index ?? 0);
    if (!isFocused || !isBack || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack(() => navigation.traverseTo(key));
  });

  useEffect(() => {
    if (!isActive) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // An older browser has no Navigation API, and there Back cannot be held up.
    window.navigation?.addEventListener('navigate', (event) => holdBack(event), { signal });
    return () => listening.abort();
  }, [isActive]);
}
