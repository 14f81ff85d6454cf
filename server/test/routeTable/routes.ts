import type { RouteOptions } from 'fastify';
import { z } from 'zod';

import { buildApp } from '../../src/app';
import { closeTestContext, createTestContext } from '../testContext';

/** The JSON Schema of each top-level field, by name. */
function describeFields(schema: unknown): Record<string, object> {
  if (!(schema instanceof z.ZodType)) return {};
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties ?? {};
}

async function listRoutes() {
  const routes: RouteOptions[] = [];
  // Building the app opens no connection.
  const context = await createTestContext('postgresql://localhost/unused');
  const app = await buildApp(context, (scope) =>
    scope.addHook('onRoute', (route) => void routes.push(route)),
  );
  await app.ready();
  await Promise.all([app.close(), closeTestContext(context)]);

  return routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url, schema }) => ({
      name: `${method} ${url}`,
      fields: {
        params: describeFields(schema?.params),
        query: describeFields(schema?.querystring),
        body: describeFields(schema?.body),
      },
    }));
}

/** Every route that the app registers, named like `GET /v1/vehicles/:id`. */
export const ROUTES = await listRoutes();
export const ROUTE_NAMES = ROUTES.map(({ name }) => name);

export type Route = (typeof ROUTES)[number];
