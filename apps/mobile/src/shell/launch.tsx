import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { ServicesContext, type Services } from '@/services/services';
import '@/ui/global.css';
import { prepare } from './preparation';

const routes = require.context('../app', true, /\.tsx$/);

function start(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
  // Begun here, it goes on while the router starts.
  void prepare(services);
}

/** Runs the app on the services that an entry point makes. */
export function launch(makeServices: () => Services): void {
  // Libraries make errors as they load. With the bundle's top level in their stack, Chrome parses it all again.
  if (Platform.OS === 'web') queueMicrotask(() => start(makeServices()));
  else start(makeServices());
}
