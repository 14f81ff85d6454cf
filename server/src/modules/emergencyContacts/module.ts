import type { ServerModule } from '../serverModule';
import { selectContacts } from './queries';
import { registerEmergencyContactRoutes } from './routes';

export const emergencyContactsModule: ServerModule = {
  routes: registerEmergencyContactRoutes,
  exportUserData: async ({ database }, userId) => ({
    emergencyContacts: await selectContacts(database, userId),
  }),
};
