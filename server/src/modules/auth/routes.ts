import {
  codeRequestSchema,
  sessionSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  tokenRequestSchema,
} from '@tickover/contracts/auth';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { getClientNetwork } from './clientNetwork';
import { getBearerToken } from './requireAuthentication';
import { createSession, revokeToken, sendSignInCode } from './service';

const codeResponseSchema = z.object({ expiresInMinutes: z.int() });

export function registerSignInRoutes(app: App, context: ServerContext): void {
  const clientLimit: RateLimit = {
    name: 'signInPerClient',
    maxRequests: context.config.signInClientLimit,
    windowMinutes: 60,
  };
  app.addHook('preHandler', (request) =>
    enforceRateLimit(context, clientLimit, getClientNetwork(request.ip)),
  );

  app.post(
    '/v1/auth/codes',
    { schema: { body: codeRequestSchema, response: { 202: codeResponseSchema } } },
    async ({ body }, reply) => {
      await sendSignInCode(context, body.email);
      return reply.status(202).send({ expiresInMinutes: SIGN_IN_CODE_LIFETIME_MINUTES });
    },
  );

  app.post(
    '/v1/auth/tokens',
    { schema: { body: tokenRequestSchema, response: { 200: sessionSchema } } },
    ({ body }) => createSession(context, body),
  );
}

export function registerSignOutRoutes(app: App, context: ServerContext): void {
  app.delete(
    '/v1/auth/tokens/current',
    { schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeToken(context, getBearerToken(request));
      return reply.status(204).send();
    },
  );
}
