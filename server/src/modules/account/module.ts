import type { ServerModule } from '../serverModule';
import { purgeAccountJob } from './jobs';
import { registerAccountRoutes } from './routes';

export const accountModule: ServerModule = { routes: registerAccountRoutes, jobs: [purgeAccountJob] };
