import { userPatchSchema, userSchema } from '@tickover/contracts/account';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { deleteAccount, getAccount, patchAccount } from './service';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.get('/v1/account', { schema: { response: { 200: userSchema } } }, ({ userId }) =>
    getAccount(context, userId),
  );

  app.patch(
    '/v1/account',
    { schema: { body: userPatchSchema, response: { 200: userSchema } } },
    ({ userId, body }) => patchAccount(context, userId, body),
  );

  app.delete('/v1/account', { schema: { response: { 204: noContentSchema } } }, async ({ userId }, reply) => {
    await deleteAccount(context, userId);
    return reply.status(204).send();
  });
}
