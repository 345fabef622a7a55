import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { deviceServices } from '@/adapters/device-services';
import { serverUrl } from '@/adapters/server-url';
import type { Services } from '@/services/services';
import { App } from '@/shell/app';
import { localAuthService } from './stand-ins/auth-service';
import { localLive } from './stand-ins/live';
import { localPlanGenerator } from './stand-ins/plan-generator';

const services: Services = {
  ...deviceServices(serverUrl()),
  ...localLive(),
  planGenerator: localPlanGenerator(),
  auth: localAuthService(),
};

registerRootComponent(() => <App services={services} />);
