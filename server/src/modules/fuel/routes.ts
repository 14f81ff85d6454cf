import { idParamsSchema } from '@tickover/contracts/common';
import { fuelEconomySchema, fuelEntryInputSchema } from '@tickover/contracts/fuel';
import { recordParamsSchema, vehicleRecordSchema } from '@tickover/contracts/records';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { createRecord, upsertRecord } from '../records/service';
import { getFuelEconomy, toRecordRequest } from './service';

/** A fuel entry is a record, so the record routes list, read and delete it. */
export function registerFuelRoutes(app: App, context: ServerContext): void {
  app.post(
    '/v1/vehicles/:id/fuel-entries',
    {
      schema: { params: idParamsSchema, body: fuelEntryInputSchema, response: { 201: vehicleRecordSchema } },
    },
    async ({ userId, params, body }, reply) => {
      const record = await createRecord(context, userId, params.id, toRecordRequest(body));
      return reply.status(201).send(record);
    },
  );

  app.put(
    '/v1/vehicles/:id/fuel-entries/:recordId',
    {
      schema: {
        params: recordParamsSchema,
        body: fuelEntryInputSchema,
        response: { 200: vehicleRecordSchema },
      },
    },
    ({ userId, params, body }) => upsertRecord(context, userId, params, toRecordRequest(body)),
  );

  app.get(
    '/v1/vehicles/:id/fuel-economy',
    { schema: { params: idParamsSchema, response: { 200: fuelEconomySchema } } },
    ({ userId, params }) => getFuelEconomy(context, userId, params.id),
  );
}
