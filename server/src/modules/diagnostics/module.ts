import type { ServerModule } from '../serverModule';
import { registerDiagnosticsRoutes } from './routes';
import { exportObdSessions } from './service';

export const diagnosticsModule: ServerModule = {
  routes: registerDiagnosticsRoutes,
  exportUserData: exportObdSessions,
};
