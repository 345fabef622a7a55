import '@expo/metro-runtime';
import { backendServices } from '@/adapters/backend-services';
import { deviceServices } from '@/adapters/device-services';
import { serverUrl } from '@/adapters/server-url';
import { launch } from '@/shell/launch';

launch(() => ({ ...deviceServices(serverUrl()), ...backendServices(serverUrl()) }));
