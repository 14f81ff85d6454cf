import type { ServerModule } from '../serverModule';

export const helpNowModule: ServerModule = {};
