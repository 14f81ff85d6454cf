import type { ServerModule } from '../serverModule';
import { registerFuelRoutes } from './routes';

export const fuelModule: ServerModule = { routes: registerFuelRoutes };
