import type { ServerModule } from '../serverModule';
import { importChangedDatasetsJob } from './jobs';
import { registerProviderRoutes } from './routes';

export const providersModule: ServerModule = {
  routes: registerProviderRoutes,
  cronJobs: [importChangedDatasetsJob],
};
