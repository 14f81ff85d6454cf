import type { ServerModule } from '../serverModule';
import { registerPostcodeRoutes } from './routes';

export const postcodesModule: ServerModule = { routes: registerPostcodeRoutes };
