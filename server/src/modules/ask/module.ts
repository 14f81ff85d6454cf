import type { ServerModule } from '../serverModule';
import { registerAskRoutes } from './routes';
import { exportAskMessages } from './service';

export const askModule: ServerModule = {
  routes: registerAskRoutes,
  exportUserData: exportAskMessages,
};
