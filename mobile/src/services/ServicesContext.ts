import { createContext, use } from 'react';

import type { ApiClient } from './http/apiClient';
import type { Services } from './services';

export const ServicesContext = createContext<{ services: Services; api: ApiClient } | null>(null);

function useServicesContext() {
  const context = use(ServicesContext);
  if (context === null)
    throw new Error('ServicesContext is not provided: render this component inside <App>');
  return context;
}

export function useServices(): Services {
  return useServicesContext().services;
}

export function useApi(): ApiClient {
  return useServicesContext().api;
}
