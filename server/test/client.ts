import { randomUUID } from 'node:crypto';

import type { InjectOptions } from 'fastify';

import { findOrCreateUser } from '../src/modules/account/queries';
import { insertSession } from '../src/modules/auth/queries';
import { generateToken, hashText } from '../src/utils/tokens';
import type { TestContext } from './testContext';

export type TestClient = ReturnType<typeof createClient>;

/** Sends in-process requests, with `token` as the bearer token if given. */
export function createClient({ app }: TestContext, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const bindMethod = (method: InjectOptions['method']) => (url: string, payload?: object) =>
    app.inject({ method, url, headers, payload });

  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** Creates the session directly, so no sign-in email is recorded and no rate limit is used. */
export async function createSignedInClient(context: TestContext, email = `${randomUUID()}@example.com`) {
  const token = generateToken();
  const user = await findOrCreateUser(context.database, email, context.clock.now());
  await insertSession(context.database, {
    tokenHash: hashText(token),
    userId: user.id,
    createdAt: context.clock.now(),
  });
  return { ...createClient(context, token), userId: user.id, email, token };
}
