import type { ServerModule } from '../serverModule';

export const providersModule: ServerModule = {};
