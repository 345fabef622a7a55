import { AppState } from 'react-native';
import type { Connectivity } from './connectivity';

/** Calls back when the app comes to the front or the network comes back, until the returned function is called. */
export function onReturn(connectivity: Connectivity, callback: () => void): () => void {
  const app = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  const unsubscribe = connectivity.subscribe(() => {
    if (connectivity.isOnline()) callback();
  });
  return () => {
    app.remove();
    unsubscribe();
  };
}
