import helmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { compileSerializer } from './http/compileSerializer';
import { handleError, handleNotFound } from './http/errorHandlers';
import { registerJsonParser } from './http/jsonParser';
import { registerOpenApi } from './http/openApi';
import { RequestLogController } from './http/requestLogController';
import type { App } from './http/types';
import { serverModules } from './modules';
import { requireAuthentication } from './modules/auth/requireAuthentication';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

/** `extendApp` lets an entry point add plugins whose hooks must run before authentication. */
export async function buildApp(context: ServerContext, extendApp?: (app: App) => void): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: handleError,
    trustProxy: context.config.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  registerJsonParser(app);
  await app.register(helmet);
  // Signing out does not clear a phone's HTTP cache, and revoking a link does not clear a browser's.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  extendApp?.(app);
  await registerOpenApi(app);

  // Each group of routes has its own scope, so its hooks and plugins affect no other module.
  for (const { routes, publicRoutes } of serverModules) {
    app.register(async (scope) => publicRoutes?.(scope, context));
    app.register(async (scope) => {
      requireAuthentication(scope, context);
      await routes?.(scope, context);
    });
  }
  return app;
}
