import { createPageSchema, idParamsSchema, pageQuerySchema } from '@tickover/contracts/common';
import {
  breakdownCoverResponseSchema,
  breakdownCoverSchema,
  incidentPatchSchema,
  incidentPhotoParamsSchema,
  incidentPhotoQuerySchema,
  incidentPhotoSchema,
  incidentSchema,
  newIncidentSchema,
} from '@tickover/contracts/helpNow';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { toStoredFile } from '../files/mappers';
import { receiveFile, registerMultipart } from '../files/transfer';
import { deleteBreakdownCover, findBreakdownCover, saveBreakdownCover } from './breakdownCover';
import { buildPhotoOptions, createIncident, deleteIncident, listIncidents, patchIncident } from './service';

function registerIncidentRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/incidents',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(incidentSchema) } } },
    ({ userId, query }) => listIncidents(context, userId, query.cursor),
  );

  app.post(
    '/v1/incidents',
    { schema: { body: newIncidentSchema, response: { 201: incidentSchema } } },
    async ({ userId, body }, reply) => reply.status(201).send(await createIncident(context, userId, body)),
  );

  app.patch(
    '/v1/incidents/:id',
    { schema: { params: idParamsSchema, body: incidentPatchSchema, response: { 200: incidentSchema } } },
    ({ userId, params, body }) => patchIncident(context, userId, params.id, body),
  );

  app.delete(
    '/v1/incidents/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await deleteIncident(context, userId, params.id);
      return reply.status(204).send();
    },
  );

  app.put(
    '/v1/incidents/:id/photos/:fileId',
    {
      schema: {
        params: incidentPhotoParamsSchema,
        querystring: incidentPhotoQuerySchema,
        response: { 200: incidentPhotoSchema },
      },
    },
    async (request) => {
      const { subject, ...timestamps } = request.query;
      const options = buildPhotoOptions(request.userId, request.params.id, subject);
      const file = await receiveFile(context, request, {
        ...options,
        ...timestamps,
        id: request.params.fileId,
      });
      return { ...toStoredFile(file), subject };
    },
  );
}

function registerBreakdownCoverRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/breakdown-cover',
    { schema: { response: { 200: breakdownCoverResponseSchema } } },
    async ({ userId }) => ({
      cover: await findBreakdownCover(context, userId),
    }),
  );

  app.put(
    '/v1/breakdown-cover',
    { schema: { body: breakdownCoverSchema, response: { 200: breakdownCoverResponseSchema } } },
    async ({ userId, body }) => {
      await saveBreakdownCover(context, userId, body);
      return { cover: body };
    },
  );

  app.delete(
    '/v1/breakdown-cover',
    { schema: { response: { 204: noContentSchema } } },
    async ({ userId }, reply) => {
      await deleteBreakdownCover(context, userId);
      return reply.status(204).send();
    },
  );
}

export async function registerHelpNowRoutes(app: App, context: ServerContext): Promise<void> {
  await registerMultipart(app);
  registerIncidentRoutes(app, context);
  registerBreakdownCoverRoutes(app, context);
}
