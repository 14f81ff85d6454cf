import type { ServerModule } from '../serverModule';
import { deleteOrphanedFilesJob } from './jobs';
import { registerFileRoutes } from './routes';
import { exportUserFiles } from './service';

export const filesModule: ServerModule = {
  routes: registerFileRoutes,
  cronJobs: [deleteOrphanedFilesJob],
  exportUserData: exportUserFiles,
};
