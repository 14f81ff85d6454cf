import type { ServerModule } from '../serverModule';

export const askModule: ServerModule = {};
