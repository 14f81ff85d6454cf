import type { ServerModule } from '../serverModule';
import { lookUpOtherVehiclesJob } from './otherVehicleLookups';
import { registerHelpNowRoutes } from './routes';
import { exportHelpNowData } from './service';

export const helpNowModule: ServerModule = {
  routes: registerHelpNowRoutes,
  cronJobs: [lookUpOtherVehiclesJob],
  exportUserData: exportHelpNowData,
};
