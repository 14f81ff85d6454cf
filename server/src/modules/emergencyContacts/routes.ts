import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import {
  emergencyContactPatchSchema,
  emergencyContactSchema,
  newEmergencyContactSchema,
} from '@tickover/contracts/emergencyContacts';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { addContact, deleteContact, listContacts, patchContact } from './service';

export function registerEmergencyContactRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/emergency-contacts',
    { schema: { response: { 200: createPageSchema(emergencyContactSchema) } } },
    ({ userId }) => listContacts(context, userId),
  );

  app.post(
    '/v1/emergency-contacts',
    { schema: { body: newEmergencyContactSchema, response: { 201: emergencyContactSchema } } },
    async ({ userId, body }, reply) => reply.status(201).send(await addContact(context, userId, body)),
  );

  app.patch(
    '/v1/emergency-contacts/:id',
    {
      schema: {
        params: idParamsSchema,
        body: emergencyContactPatchSchema,
        response: { 200: emergencyContactSchema },
      },
    },
    ({ userId, params, body }) => patchContact(context, userId, params.id, body),
  );

  app.delete(
    '/v1/emergency-contacts/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await deleteContact(context, userId, params.id);
      return reply.status(204).send();
    },
  );
}
