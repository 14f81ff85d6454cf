import type { ServerModule } from '../serverModule';

export const checksModule: ServerModule = {};
