import type { ServerModule } from '../serverModule';

export const costsModule: ServerModule = {};
