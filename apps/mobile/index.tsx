import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { deviceConnectivity } from '@/adapters/connectivity';
import { dataServices } from '@/adapters/data-services';
import { mediaServices } from '@/adapters/media-services';
import { httpPlanGenerator } from '@/adapters/plan-generator';
import { serverUrl } from '@/adapters/server-url';
import type { Services } from '@/services/services';
import { App } from '@/shell/app';

const server = serverUrl();
const services: Services = {
  ...dataServices(),
  ...mediaServices(server),
  connectivity: deviceConnectivity(),
  planGenerator: httpPlanGenerator(server),
};

registerRootComponent(() => <App services={services} />);
