import { idParamsSchema } from '@tickover/contracts/common';
import { passportDocumentSchema, passportSchema } from '@tickover/contracts/passports';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { sendHtml, sendPage } from '../../rendering/sendPage';
import { findSharedPage } from './publicPage';
import { getPassport, getPassportDocument, revokePassport, sharePassport } from './service';

export function registerPassportRoutes(app: App, context: ServerContext): void {
  const schema = { params: idParamsSchema, response: { 200: passportSchema } };

  app.get('/v1/vehicles/:id/passport', { schema }, ({ userId, params }) =>
    getPassport(context, userId, params.id),
  );

  app.put('/v1/vehicles/:id/passport/share', { schema }, ({ userId, params }) =>
    sharePassport(context, userId, params.id),
  );

  app.delete('/v1/vehicles/:id/passport/share', { schema }, ({ userId, params }) =>
    revokePassport(context, userId, params.id),
  );

  app.get(
    '/v1/vehicles/:id/passport/document',
    { schema: { params: idParamsSchema, response: { 200: passportDocumentSchema } } },
    ({ userId, params }) => getPassportDocument(context, userId, params.id),
  );
}

export function registerPublicPageRoutes(app: App, context: ServerContext): void {
  app.get('/p/:token', { schema: { params: z.object({ token: z.string() }) } }, async ({ params }, reply) => {
    const page = await findSharedPage(context, params.token);
    reply.header('x-robots-tag', 'noindex');
    // One response for every cause, so that it does not reveal whether the token ever existed.
    if (!page) return sendPage(reply.status(404), 'passports/unavailable');
    return sendHtml(reply, page);
  });
}
