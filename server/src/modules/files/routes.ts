import { idParamsSchema } from '@tickover/contracts/common';
import { fileDownloadQuerySchema } from '@tickover/contracts/files';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { deleteOwnedFile, getOwnedFile } from './service';
import { sendFile } from './transfer';

export function registerFileRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/files/:id',
    { schema: { params: idParamsSchema, querystring: fileDownloadQuerySchema } },
    async ({ userId, params, query }, reply) =>
      sendFile(context, reply, await getOwnedFile(context, userId, params.id), query.size),
  );

  app.delete(
    '/v1/files/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await deleteOwnedFile(context, userId, params.id);
      return reply.status(204).send();
    },
  );
}
