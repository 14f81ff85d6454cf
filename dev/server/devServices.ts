import type { ServerContext } from '@tickover/server/context';

import type { FakeCheckProvider } from './fakes/fakeCheckProvider';
import type { FakeVehicleRegister } from './fakes/fakeVehicleRegister';
import type { SmtpInbox } from './smtpInbox';

/** What the /dev routes can inspect and control. */
export interface DevServices {
  context: ServerContext;
  checkProvider: FakeCheckProvider;
  inbox: SmtpInbox;
  vehicleRegister: FakeVehicleRegister;
}
