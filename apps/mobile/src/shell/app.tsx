import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ServicesContext, type Services } from '@/services/services';
import '@/ui/global.css';

const routes = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
