import type { ServerModule } from '../serverModule';

export const postcodesModule: ServerModule = {};
