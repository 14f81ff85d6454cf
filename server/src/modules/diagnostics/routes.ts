import { createPageSchema, idParamsSchema, pageQuerySchema } from '@tickover/contracts/common';
import {
  newObdSessionSchema,
  obdSessionParamsSchema,
  obdSessionSchema,
  obdSessionSummarySchema,
} from '@tickover/contracts/diagnostics';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { createObdSession, deleteObdSession, getObdSession, listObdSessions } from './service';

export function registerDiagnosticsRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/vehicles/:id/obd-sessions',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(obdSessionSummarySchema) },
      },
    },
    ({ userId, params, query }) => listObdSessions(context, userId, params.id, query.cursor),
  );

  app.post(
    '/v1/vehicles/:id/obd-sessions',
    {
      schema: {
        params: idParamsSchema,
        body: newObdSessionSchema,
        response: { 201: obdSessionSummarySchema },
      },
    },
    async ({ userId, params, body }, reply) => {
      const session = await createObdSession(context, userId, params.id, body);
      return reply.status(201).send(session);
    },
  );

  app.get(
    '/v1/vehicles/:id/obd-sessions/:sessionId',
    { schema: { params: obdSessionParamsSchema, response: { 200: obdSessionSchema } } },
    ({ userId, params }) => getObdSession(context, userId, params.id, params.sessionId),
  );

  app.delete(
    '/v1/vehicles/:id/obd-sessions/:sessionId',
    { schema: { params: obdSessionParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await deleteObdSession(context, userId, params.id, params.sessionId);
      return reply.status(204).send();
    },
  );
}
