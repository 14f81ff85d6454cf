import { askMessageSchema, askRequestSchema } from '@tickover/contracts/ask';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@tickover/contracts/common';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { createAskMessage, listAskMessages } from './service';

export function registerAskRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/vehicles/:id/ask-messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(askMessageSchema) },
      },
    },
    ({ userId, params, query }) => listAskMessages(context, userId, params.id, query.cursor),
  );

  app.post(
    '/v1/vehicles/:id/ask-messages',
    { schema: { params: idParamsSchema, body: askRequestSchema, response: { 201: askMessageSchema } } },
    async ({ userId, params, body }, reply) => {
      const message = await createAskMessage(context, userId, params.id, body);
      return reply.status(201).send(message);
    },
  );
}
