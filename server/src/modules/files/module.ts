import type { ServerModule } from '../serverModule';

export const filesModule: ServerModule = {};
