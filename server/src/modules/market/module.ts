import type { ServerModule } from '../serverModule';
import { exportMarketData } from './exportMarketData';
import { sendEnquiryEmailJob } from './jobs';
import { registerMarketRoutes } from './routes';
import { withdrawVehicleListing } from './saleListings';

export const marketModule: ServerModule = {
  routes: registerMarketRoutes,
  jobs: [sendEnquiryEmailJob],
  onVehicleRemoved: withdrawVehicleListing,
  exportUserData: exportMarketData,
};
