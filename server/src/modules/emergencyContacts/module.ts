import type { ServerModule } from '../serverModule';
import { registerEmergencyContactRoutes } from './routes';
import { exportContacts } from './service';

export const emergencyContactsModule: ServerModule = {
  routes: registerEmergencyContactRoutes,
  exportUserData: exportContacts,
};
