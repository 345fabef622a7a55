import { createContext, use } from 'react';
import type { Connectivity } from './connectivity';
import type { DataServices } from './data';
import type { MediaServices } from './media';
import type { PlanGenerator } from './plan-generator';

/** Everything outside the app. An entry point hands it in. */
export interface Services extends DataServices, MediaServices {
  connectivity: Connectivity;
  planGenerator: PlanGenerator;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs <App> above it');
  return services;
}
