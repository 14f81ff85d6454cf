import type { ServerModule } from '../serverModule';

export const recordsModule: ServerModule = {};
