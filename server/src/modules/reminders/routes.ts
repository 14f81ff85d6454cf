import formBody from '@fastify/formbody';
import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import { reminderSchema, upcomingReminderSchema } from '@tickover/contracts/reminders';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { sendPage } from '../../rendering/sendPage';
import type { UserRow } from '../account/tables';
import { findEmailRecipient, listUpcomingReminders, listVehicleReminders, unsubscribeUser } from './service';

const tokenParamsSchema = z.object({ token: z.string() });

export function registerReminderRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/reminders',
    { schema: { response: { 200: createPageSchema(upcomingReminderSchema) } } },
    ({ userId }) => listUpcomingReminders(context, userId),
  );

  app.get(
    '/v1/vehicles/:id/reminders',
    { schema: { params: idParamsSchema, response: { 200: createPageSchema(reminderSchema) } } },
    ({ userId, params }) => listVehicleReminders(context, userId, params.id),
  );
}

function sendUnsubscribePage(reply: FastifyReply, user: UserRow | undefined): FastifyReply {
  if (!user) return sendPage(reply.status(404), 'reminders/unsubscribeNotFound');
  return sendPage(reply, user.emailRemindersEnabled ? 'reminders/unsubscribe' : 'reminders/unsubscribed');
}

export async function registerUnsubscribeRoutes(app: App, context: ServerContext): Promise<void> {
  // RFC 8058 lets a mail provider post either form encoding. The body's content is not used.
  await app.register(formBody);
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, (_request, _body, done) =>
    done(null),
  );

  // Mail scanners follow links, so GET must change nothing.
  app.get('/unsubscribe/:token', { schema: { params: tokenParamsSchema } }, async ({ params }, reply) =>
    sendUnsubscribePage(reply, await findEmailRecipient(context, params.token)),
  );

  app.post('/unsubscribe/:token', { schema: { params: tokenParamsSchema } }, async ({ params }, reply) =>
    sendUnsubscribePage(reply, await unsubscribeUser(context, params.token)),
  );
}
