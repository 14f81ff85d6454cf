import type { ServerModule } from '../serverModule';
import { deleteShare } from './queries';
import { registerPassportRoutes, registerPublicPageRoutes } from './routes';
import { exportPassportShares } from './service';

export const passportsModule: ServerModule = {
  routes: registerPassportRoutes,
  publicRoutes: registerPublicPageRoutes,
  onVehicleRemoved: (transaction, vehicle) => deleteShare(transaction, vehicle.id),
  exportUserData: exportPassportShares,
};
