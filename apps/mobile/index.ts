import '@expo/metro-runtime';
import { httpAuthService } from '@/adapters/auth-service';
import { deviceServices } from '@/adapters/device-services';
import { socketLiveChannel } from '@/adapters/live-channel';
import { httpLiveSessions } from '@/adapters/live-sessions';
import { httpPlanGenerator } from '@/adapters/plan-generator';
import { serverUrl } from '@/adapters/server-url';
import { launch } from '@/shell/launch';

launch(() => {
  const server = serverUrl();
  return {
    ...deviceServices(server),
    planGenerator: httpPlanGenerator(server),
    auth: httpAuthService(server),
    liveSessions: httpLiveSessions(server),
    liveChannel: socketLiveChannel(server),
  };
});
