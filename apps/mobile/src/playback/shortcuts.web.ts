import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './shortcuts';

export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  const actionFor = useEffectEvent((event: KeyboardEvent) => {
    const isModified = event.altKey || event.ctrlKey || event.metaKey;
    const isSheetOpen = document.querySelector('[aria-modal="true"]') !== null;
    return isModified || isSheetOpen ? undefined : shortcuts[event.code as keyof Shortcuts];
  });

  useEffect(() => {
    if (!isFocused) return;
    // Space presses a button that she tabbed to, but not one that merely kept the focus after a click.
    let isTabbing = false;

    function onKeyDown(event: KeyboardEvent): void {
      if (event.code === 'Tab') isTabbing = true;
      const action = actionFor(event);
      if (!action || (event.code === 'Space' && isTabbing && event.target instanceof HTMLButtonElement))
        return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) action();
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('pointerdown', () => (isTabbing = false), options);
    return () => listening.abort();
  }, [isFocused]);
}
