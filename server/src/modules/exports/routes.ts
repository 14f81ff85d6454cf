import { idParamsSchema } from '@tickover/contracts/common';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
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
    // Indented, because people read this file.
    return reply.type('application/json').send(JSON.stringify(data, null, 2));
  });
}
