import type { ServerModule } from '../serverModule';

export const bookingsModule: ServerModule = {};
