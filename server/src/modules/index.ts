import { accountModule } from './account/module';
import { authModule } from './auth/module';
import { healthModule } from './health/module';
import { rateLimitsModule } from './rateLimits/module';
import { remindersModule } from './reminders/module';
import type { ServerModule } from './serverModule';
import { vehiclesModule } from './vehicles/module';

export const serverModules: ServerModule[] = [
  accountModule,
  authModule,
  healthModule,
  rateLimitsModule,
  remindersModule,
  vehiclesModule,
];
