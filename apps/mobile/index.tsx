import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { httpAuthService } from '@/adapters/auth-service';
import { deviceServices } from '@/adapters/device-services';
import { socketLiveChannel } from '@/adapters/live-channel';
import { httpLiveSessions } from '@/adapters/live-sessions';
import { httpPlanGenerator } from '@/adapters/plan-generator';
import { serverUrl } from '@/adapters/server-url';
import type { Services } from '@/services/services';
import { App } from '@/shell/app';

const server = serverUrl();
const services: Services = {
  ...deviceServices(server),
  planGenerator: httpPlanGenerator(server),
  auth: httpAuthService(server),
  liveSessions: httpLiveSessions(server),
  liveChannel: socketLiveChannel(server),
};

registerRootComponent(() => <App services={services} />);
