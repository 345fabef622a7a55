import type { BackendServices } from '@/services/services';
import { httpAuthService } from './auth-service';
import { socketLiveChannel } from './live-channel';
import { httpLiveSessions } from './live-sessions';
import { httpPlanGenerator } from './plan-generator';

export function backendServices(serverUrl: string): BackendServices {
  return {
    planGenerator: httpPlanGenerator(serverUrl),
    auth: httpAuthService(serverUrl),
    liveSessions: httpLiveSessions(serverUrl),
    liveChannel: socketLiveChannel(serverUrl),
  };
}
