import type { ServerModule } from '../serverModule';
import { registerProviderRoutes } from './routes';

export const providersModule: ServerModule = { routes: registerProviderRoutes };
