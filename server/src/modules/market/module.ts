import type { ServerModule } from '../serverModule';

export const marketModule: ServerModule = {};
