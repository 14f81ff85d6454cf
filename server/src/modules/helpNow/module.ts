import type { ServerModule } from '../serverModule';
import { findBreakdownCover } from './breakdownCover';
import { lookUpOtherVehiclesJob } from './otherVehicleLookups';
import { registerHelpNowRoutes } from './routes';
import { listAllIncidents } from './service';

export const helpNowModule: ServerModule = {
  routes: registerHelpNowRoutes,
  cronJobs: [lookUpOtherVehiclesJob],
  exportUserData: async (context, userId) => ({
    incidents: await listAllIncidents(context, userId),
    breakdownCover: await findBreakdownCover(context, userId),
  }),
};
