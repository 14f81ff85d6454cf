import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@tickover/contracts/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { App } from './types';

/** Must run before the routes are registered: the document is collected from their schemas. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tickover API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const response = Object.assign({ default: errorResponseSchema }, route.schema?.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });

  app.get('/v1/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
