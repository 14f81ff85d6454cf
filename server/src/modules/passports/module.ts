import type { ServerModule } from '../serverModule';
import { deleteShare, listUserShares } from './queries';
import { registerPassportRoutes, registerPublicPageRoutes } from './routes';

export const passportsModule: ServerModule = {
  routes: registerPassportRoutes,
  publicRoutes: registerPublicPageRoutes,
  onVehicleRemoved: (transaction, vehicle) => deleteShare(transaction, vehicle.id),
  exportUserData: async ({ database }, userId) => ({
    passportShares: await listUserShares(database, userId),
  }),
};
