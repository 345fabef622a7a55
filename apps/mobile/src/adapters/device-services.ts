import type { BackendServices, Services } from '@/services/services';
import { deviceConnectivity } from './connectivity';
import { dataServices } from './data-services';
import { deviceInviteSharing } from './invite-sharing';
import { mediaServices } from './media-services';
import { deviceVault } from './vault';

/** What the device and the media store provide, whichever backend an entry point pairs them with. */
export function deviceServices(serverUrl: string): Omit<Services, keyof BackendServices> {
  return {
    ...dataServices(),
    ...mediaServices(serverUrl),
    connectivity: deviceConnectivity(),
    vault: deviceVault(),
    inviteSharing: deviceInviteSharing(serverUrl),
  };
}
