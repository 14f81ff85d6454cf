import { Readable } from 'node:stream';

import { idParamsSchema } from '@tickover/contracts/common';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { generateJson } from './generateJson';
import { exportAccount, exportRecordsCsv } from './service';

export function registerExportRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/vehicles/:id/export',
    { schema: { params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      const csv = await exportRecordsCsv(context, userId, params.id);
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  );

  app.get('/v1/account/export', async ({ userId }, reply) => {
    const data = await exportAccount(context, userId);
    return reply.type('application/json; charset=utf-8').send(Readable.from(generateJson(data)));
  });
}
