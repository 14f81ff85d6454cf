import type { ServerModule } from '../serverModule';
import { syncDueVehiclesJob } from './jobs';
import { registerVehicleRoutes } from './routes';

export const vehiclesModule: ServerModule = { routes: registerVehicleRoutes, cronJobs: [syncDueVehiclesJob] };
