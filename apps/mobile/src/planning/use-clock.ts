import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** One long timer until midnight would be wrong after a laptop's sleep, a flight or a change of the clocks. */
function subscribe(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function waitForNextMinute(): void {
    timer = setTimeout(
      () => {
        onTick();
        waitForNextMinute();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }

  waitForNextMinute();
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Reads the clock on the minute and when the app comes back, and renders again only if the reading differs. */
export function useClock<Reading extends string>(read: (now: Date) => Reading): Reading {
  return useSyncExternalStore(subscribe, () => read(new Date()));
}
