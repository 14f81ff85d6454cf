import type { ServerModule } from '../serverModule';

export const exportsModule: ServerModule = {};
