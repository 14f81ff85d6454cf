import { ApiError } from '@tickover/server/http/apiError';
import type { App } from '@tickover/server/http/types';

import type { DevServices } from '../devServices';
import { registerCheckRoutes } from './checks';
import { registerEmailRoutes } from './emails';
import { registerSubscriptionRoutes } from './subscriptions';
import { registerVehicleRegisterRoutes } from './vehicleRegister';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

export function registerDevRoutes(app: App, services: DevServices): void {
  // The dev server listens on the LAN for phones, and these routes expose sign-in codes.
  app.addHook('onRequest', async (request) => {
    if (!LOOPBACK_ADDRESSES.includes(request.ip)) {
      throw new ApiError(404, 'not_found', 'The /dev routes accept only loopback clients');
    }
  });

  registerCheckRoutes(app, services);
  registerEmailRoutes(app, services);
  registerSubscriptionRoutes(app, services);
  registerVehicleRegisterRoutes(app, services);
}
