import type { ServerModule } from '../serverModule';
import { registerImportRoutes } from './routes';

export const importsModule: ServerModule = { routes: registerImportRoutes };
