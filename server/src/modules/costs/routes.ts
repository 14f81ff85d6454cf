import { idParamsSchema } from '@tickover/contracts/common';
import { costPeriodSchema, costSummarySchema } from '@tickover/contracts/costs';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { getCostSummary } from './service';

export function registerCostRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/vehicles/:id/costs',
    {
      schema: { params: idParamsSchema, querystring: costPeriodSchema, response: { 200: costSummarySchema } },
    },
    ({ userId, params, query }) => getCostSummary(context, userId, params.id, query),
  );
}
