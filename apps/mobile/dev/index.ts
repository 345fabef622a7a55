import '@expo/metro-runtime';
import { deviceServices } from '@/adapters/device-services';
import { serverUrl } from '@/adapters/server-url';
import { launch } from '@/shell/launch';
import { localAuthService } from './stand-ins/auth-service';
import { localLive } from './stand-ins/live';
import { localPlanGenerator } from './stand-ins/plan-generator';

launch(() => ({
  ...deviceServices(serverUrl()),
  ...localLive(),
  planGenerator: localPlanGenerator(),
  auth: localAuthService(),
}));
