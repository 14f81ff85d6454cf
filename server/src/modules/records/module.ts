import type { ServerModule } from '../serverModule';
import { registerRecordRoutes } from './routes';
import { exportRecords } from './service';

export const recordsModule: ServerModule = { routes: registerRecordRoutes, exportUserData: exportRecords };
