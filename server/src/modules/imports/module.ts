import type { ServerModule } from '../serverModule';

export const importsModule: ServerModule = {};
