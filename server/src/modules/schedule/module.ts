import type { ServerModule } from '../serverModule';
import { registerScheduleRoutes } from './routes';
import { exportScheduleItems } from './service';

export const scheduleModule: ServerModule = {
  routes: registerScheduleRoutes,
  exportUserData: exportScheduleItems,
};
