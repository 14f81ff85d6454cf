import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import {
  listedProviderSchema,
  providerDetailSchema,
  providerSearchSchema,
} from '@tickover/contracts/providers';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { getProvider, searchProviders } from './service';

export function registerProviderRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/providers',
    {
      schema: {
        querystring: providerSearchSchema,
        response: { 200: createPageSchema(listedProviderSchema) },
      },
    },
    ({ query }) => searchProviders(context, query),
  );

  app.get(
    '/v1/providers/:id',
    { schema: { params: idParamsSchema, response: { 200: providerDetailSchema } } },
    ({ params }) => getProvider(context, params.id),
  );
}
