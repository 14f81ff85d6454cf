import { accountModule } from './account/module';
import { askModule } from './ask/module';
import { authModule } from './auth/module';
import { billingModule } from './billing/module';
import { bookingsModule } from './bookings/module';
import { checksModule } from './checks/module';
import { costsModule } from './costs/module';
import { diagnosticsModule } from './diagnostics/module';
import { emergencyContactsModule } from './emergencyContacts/module';
import { exportsModule } from './exports/module';
import { filesModule } from './files/module';
import { fuelModule } from './fuel/module';
import { healthModule } from './health/module';
import { helpNowModule } from './helpNow/module';
import { importsModule } from './imports/module';
import { marketModule } from './market/module';
import { passportsModule } from './passports/module';
import { postcodesModule } from './postcodes/module';
import { providersModule } from './providers/module';
import { rateLimitsModule } from './rateLimits/module';
import { recordsModule } from './records/module';
import { remindersModule } from './reminders/module';
import { scheduleModule } from './schedule/module';
import { vehiclesModule } from './vehicles/module';
import type { ServerModule } from './serverModule';

export const serverModules: ServerModule[] = [
  accountModule,
  askModule,
  authModule,
  billingModule,
  bookingsModule,
  checksModule,
  costsModule,
  diagnosticsModule,
  emergencyContactsModule,
  exportsModule,
  filesModule,
  fuelModule,
  healthModule,
  helpNowModule,
  importsModule,
  marketModule,
  passportsModule,
  postcodesModule,
  providersModule,
  rateLimitsModule,
  recordsModule,
  remindersModule,
  scheduleModule,
  vehiclesModule,
];
