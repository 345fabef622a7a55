import type { BackendServices, Services } from '@/services/services';
import { deviceConnectivity } from './connectivity';
import { crashReporter } from './crash-reporter';
import { dataServices } from './data-services';
import { haptics } from './haptics';
import { deviceInviteSharing } from './invite-sharing';
import { mediaServices } from './media-services';
import { followTimeZone } from './time-zone';
import { deviceVault } from './vault';

/** What the device and the media store provide, whichever backend an entry point pairs them with. */
export function deviceServices(serverUrl: string): Omit<Services, keyof BackendServices> {
  followTimeZone();
  return {
    crashReporter: crashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    ...dataServices(),
    ...mediaServices(serverUrl),
    connectivity: deviceConnectivity(),
    vault: deviceVault(),
    inviteSharing: deviceInviteSharing(serverUrl),
    haptics,
  };
}
