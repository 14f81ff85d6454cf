import type { ServerModule } from '../serverModule';

export const passportsModule: ServerModule = {};
