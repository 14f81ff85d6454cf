import type { ServerModule } from '../serverModule';

export const diagnosticsModule: ServerModule = {};
