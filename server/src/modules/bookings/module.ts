import type { ServerModule } from '../serverModule';
import { sendBookingEmailJob } from './jobs';
import { registerBookingRoutes, registerGarageRoutes } from './routes';
import { cancelVehicleBookings, exportBookings } from './service';

export const bookingsModule: ServerModule = {
  routes: registerBookingRoutes,
  publicRoutes: registerGarageRoutes,
  jobs: [sendBookingEmailJob],
  onVehicleRemoved: cancelVehicleBookings,
  exportUserData: exportBookings,
};
