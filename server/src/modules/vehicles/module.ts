import type { ServerModule } from '../serverModule';
import { exportVehicles } from './exportVehicles';
import { syncDueVehiclesJob } from './jobs';
import { registerVehicleRoutes } from './routes';

export const vehiclesModule: ServerModule = {
  routes: registerVehicleRoutes,
  cronJobs: [syncDueVehiclesJob],
  exportUserData: exportVehicles,
};
