import type { ServerModule } from '../serverModule';
import { registerExportRoutes } from './routes';

export const exportsModule: ServerModule = { routes: registerExportRoutes };
