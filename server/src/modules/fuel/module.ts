import type { ServerModule } from '../serverModule';

export const fuelModule: ServerModule = {};
