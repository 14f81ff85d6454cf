import { idParamsSchema } from '@tickover/contracts/common';
import { passportDocumentSchema, passportSchema } from '@tickover/contracts/passports';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { renderPage, sendPage } from '../../rendering/sendPage';
import { findSharedReport, getOwnedReport, getPassport, revokePassport, sharePassport } from './service';

const REPORT_TEMPLATE = 'passports/report';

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
    async ({ userId, params }) => ({
      html: renderPage(REPORT_TEMPLATE, await getOwnedReport(context, userId, params.id)),
    }),
  );
}

export function registerPublicPageRoutes(app: App, context: ServerContext): void {
  app.get('/p/:token', { schema: { params: z.object({ token: z.string() }) } }, async ({ params }, reply) => {
    const report = await findSharedReport(context, params.token);
    reply.header('x-robots-tag', 'noindex');
    // One response for every cause, so that it does not reveal whether the token ever existed.
    if (!report) return sendPage(reply.status(404), 'passports/unavailable');
    return sendPage(reply, REPORT_TEMPLATE, report);
  });
}
