import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { httpAuthService } from '@/adapters/auth-service';
import { deviceConnectivity } from '@/adapters/connectivity';
import { dataServices } from '@/adapters/data-services';
import { deviceInviteSharing } from '@/adapters/invite-sharing';
import { socketLiveChannel } from '@/adapters/live-channel';
import { httpLiveSessions } from '@/adapters/live-sessions';
import { mediaServices } from '@/adapters/media-services';
import { httpPlanGenerator } from '@/adapters/plan-generator';
import { serverUrl } from '@/adapters/server-url';
import { deviceVault } from '@/adapters/vault';
import type { Services } from '@/services/services';
import { App } from '@/shell/app';

const server = serverUrl();
const services: Services = {
  ...dataServices(),
  ...mediaServices(server),
  connectivity: deviceConnectivity(),
  vault: deviceVault(),
  inviteSharing: deviceInviteSharing(server),
  planGenerator: httpPlanGenerator(server),
  auth: httpAuthService(server),
  liveSessions: httpLiveSessions(server),
  liveChannel: socketLiveChannel(server),
};

registerRootComponent(() => <App services={services} />);
