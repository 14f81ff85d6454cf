import type { ServerModule } from '../serverModule';
import { registerHealthRoutes } from './routes';

export const healthModule: ServerModule = { publicRoutes: registerHealthRoutes };
