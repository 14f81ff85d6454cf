import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import { fileUploadQuerySchema, storedFileSchema } from '@tickover/contracts/files';
import {
  receiptParamsSchema,
  recordInputSchema,
  recordOverviewSchema,
  recordParamsSchema,
  recordQuerySchema,
  vehicleRecordSchema,
} from '@tickover/contracts/records';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { registerMultipart } from '../files/transfer';
import { receiveReceipt } from './receipts';
import { createRecord, getRecordOverview, getVehicleRecord, removeRecord, upsertRecord } from './service';
import { listRecords } from './timeline';

export async function registerRecordRoutes(app: App, context: ServerContext): Promise<void> {
  await registerMultipart(app);

  app.get(
    '/v1/vehicles/:id/records',
    {
      schema: {
        params: idParamsSchema,
        querystring: recordQuerySchema,
        response: { 200: createPageSchema(vehicleRecordSchema) },
      },
    },
    ({ userId, params, query }) => listRecords(context, userId, params.id, query),
  );

  app.post(
    '/v1/vehicles/:id/records',
    { schema: { params: idParamsSchema, body: recordInputSchema, response: { 201: vehicleRecordSchema } } },
    async ({ userId, params, body }, reply) => {
      const record = await createRecord(context, userId, params.id, body);
      return reply.status(201).send(record);
    },
  );

  app.get(
    '/v1/vehicles/:id/records/:recordId',
    { schema: { params: recordParamsSchema, response: { 200: vehicleRecordSchema } } },
    ({ userId, params }) => getVehicleRecord(context, userId, params),
  );

  app.put(
    '/v1/vehicles/:id/records/:recordId',
    {
      schema: { params: recordParamsSchema, body: recordInputSchema, response: { 200: vehicleRecordSchema } },
    },
    ({ userId, params, body }) => upsertRecord(context, userId, params, body),
  );

  app.delete(
    '/v1/vehicles/:id/records/:recordId',
    { schema: { params: recordParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await removeRecord(context, userId, params);
      return reply.status(204).send();
    },
  );

  app.put(
    '/v1/vehicles/:id/records/:recordId/receipts/:fileId',
    {
      schema: {
        params: receiptParamsSchema,
        querystring: fileUploadQuerySchema,
        response: { 200: storedFileSchema },
      },
    },
    (request) => receiveReceipt(context, request, request.params, request.query),
  );

  app.get(
    '/v1/vehicles/:id/record-overview',
    { schema: { params: idParamsSchema, response: { 200: recordOverviewSchema } } },
    ({ userId, params }) => getRecordOverview(context, userId, params.id),
  );
}
