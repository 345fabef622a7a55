import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { ScreenLock } from '@/services/media';

/** A browser refuses on a plain-HTTP origin or a low battery, and the workout goes on regardless. */
const ignoreRefusal = (): void => {};

let holds = 0;

export const screenLock: ScreenLock = {
  keepAwake() {
    const tag = `workout-${++holds}`;
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    let held = hold();
    // A browser lets go whenever its tab is hidden.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      subscription.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  },
};
