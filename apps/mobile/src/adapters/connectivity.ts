import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { Connectivity } from '@/services/connectivity';

export function deviceConnectivity(): Connectivity {
  // By default iOS probes a Google host every minute. Configuring drops listeners, so it comes first.
  configure({ reachabilityShouldRun: () => false });

  const online = createStore(() => true);
  addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refresh();
  });

  return { isOnline: online.getState, subscribe: online.subscribe };
}
