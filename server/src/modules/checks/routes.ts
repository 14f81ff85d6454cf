import { checkPurchaseSchema, purchaseRequestSchema, vehicleChecksSchema } from '@tickover/contracts/checks';
import { idParamsSchema } from '@tickover/contracts/common';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { createPurchase, getVehicleChecks, retryPurchase } from './service';

export function registerCheckRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/vehicles/:id/checks',
    { schema: { params: idParamsSchema, response: { 200: vehicleChecksSchema } } },
    ({ userId, params }) => getVehicleChecks(context, userId, params.id),
  );

  app.post(
    '/v1/vehicles/:id/purchases',
    {
      schema: { params: idParamsSchema, body: purchaseRequestSchema, response: { 201: checkPurchaseSchema } },
    },
    async ({ userId, params, body }, reply) => {
      const purchase = await createPurchase(context, userId, params.id, body);
      return reply.status(201).send(purchase);
    },
  );

  app.post(
    '/v1/purchases/:id/retry',
    { schema: { params: idParamsSchema, response: { 200: checkPurchaseSchema } } },
    ({ userId, params }) => retryPurchase(context, userId, params.id),
  );
}
