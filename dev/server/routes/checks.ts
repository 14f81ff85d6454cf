import { CHECK_CODES, PURCHASE_CODES, STORES } from '@tickover/contracts/billing';
import { idParamsSchema } from '@tickover/contracts/common';
import { registrationRequestSchema } from '@tickover/contracts/vehicles';
import type { App } from '@tickover/server/http/types';
import { z } from 'zod';

import type { DevServices } from '../devServices';
import { CHECK_PROFILES } from '../fakes/fakeCheckProvider';
import { buyCheck, refundPurchase } from '../purchases';

const behaviourSchema = z
  .object({ profile: z.enum(CHECK_PROFILES), failingCodes: z.array(z.enum(CHECK_CODES)) })
  .partial();

const purchaseSchema = z.object({
  vehicle: z.object({ id: z.uuid(), userId: z.uuid() }),
  code: z.enum(PURCHASE_CODES),
  store: z.enum(STORES).optional(),
});

export function registerCheckRoutes(app: App, { context, checkProvider }: DevServices): void {
  app.put(
    '/dev/checks/:registration',
    { schema: { params: registrationRequestSchema, body: behaviourSchema } },
    ({ params, body }) => {
      checkProvider.behaviours.set(params.registration, body);
      return body;
    },
  );

  app.post('/dev/purchases', { schema: { body: purchaseSchema } }, ({ body }) =>
    buyCheck(context, body.vehicle, body.code, body.store),
  );

  app.post('/dev/purchases/:id/refund', { schema: { params: idParamsSchema } }, async ({ params }, reply) => {
    await refundPurchase(context, params.id);
    return reply.status(204).send();
  });
}
