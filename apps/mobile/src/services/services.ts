import { createContext, use } from 'react';
import type { AuthService, Vault } from './account';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DataServices } from './data';
import type { Haptics, InviteSharing, LiveChannel, LiveSessions } from './live';
import type { MediaServices } from './media';
import type { PlanGenerator } from './plan-generator';

export interface BackendServices {
  planGenerator: PlanGenerator;
  auth: AuthService;
  liveSessions: LiveSessions;
  liveChannel: LiveChannel;
}

/** Everything outside the app. An entry point hands it in. */
export interface Services extends BackendServices, DataServices, MediaServices {
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  vault: Vault;
  inviteSharing: InviteSharing;
  haptics: Haptics;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the services that `launch` hands in');
  return services;
}
