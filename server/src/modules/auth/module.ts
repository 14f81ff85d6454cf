import type { ServerModule } from '../serverModule';
import { deleteExpiredSignInCodesJob } from './jobs';
import { registerSignInRoutes, registerSignOutRoutes } from './routes';

export const authModule: ServerModule = {
  routes: registerSignOutRoutes,
  publicRoutes: registerSignInRoutes,
  cronJobs: [deleteExpiredSignInCodesJob],
};
