import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { AppServices } from './AppServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  invariant(services, 'useServices must be called below ServicesContext');
  return services;
}
