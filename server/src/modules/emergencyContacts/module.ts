import type { ServerModule } from '../serverModule';

export const emergencyContactsModule: ServerModule = {};
