import type { App } from './types';

/**
 * Fastify's JSON parser, except that an empty body counts as no body. Many HTTP clients send
 * `Content-Type: application/json` on every request, including a DELETE.
 */
export function registerJsonParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}
