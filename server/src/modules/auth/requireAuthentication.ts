import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { authenticateToken } from './service';

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError(401, 'unauthenticated', 'The Authorization header has no bearer token');
  return token;
}

/** Makes every route in `scope` require a bearer token, before its body is read. */
export function requireAuthentication(scope: App, context: ServerContext): void {
  scope.decorateRequest('userId', '');

  scope.addHook('onRequest', async (request) => {
    request.userId = await authenticateToken(context, getBearerToken(request));
  });

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
}
