import type { ServerModule } from '../serverModule';
import { registerCostRoutes } from './routes';

export const costsModule: ServerModule = { routes: registerCostRoutes };
