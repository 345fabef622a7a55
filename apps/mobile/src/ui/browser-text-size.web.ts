import { useSyncExternalStore } from 'react';

const USUAL_FONT_SIZE = 16;

const readZoom = (): number =>
  Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE);

/** The setting has no event of its own, but she leaves the page to change it. */
function subscribe(onChange: () => void): () => void {
  const listening = new AbortController();
  for (const event of ['focus', 'resize'])
    window.addEventListener(event, onChange, { signal: listening.signal });
  return () => listening.abort();
}

/** The browser's font-size setting, which react-native-web ignores. */
export const useBrowserTextZoom = (): number => useSyncExternalStore(subscribe, readZoom);
