import type { Session } from '@tickover/contracts/auth';

import { createSession, createUniqueEmail } from '../support/users';
import type { Scenario } from './scenario';

// A new code replaces an address's previous one, so each test login signs in once per run.
const sessionsByEmail = new Map<string, Promise<Session>>();

export async function getSession(apiUrl: string, login: Scenario['login']): Promise<Session | null> {
  if (login === 'signedOut') return null;
  if (login === 'newUser') return createSession(apiUrl, createUniqueEmail());

  const session = sessionsByEmail.get(login) ?? createSession(apiUrl, login);
  sessionsByEmail.set(login, session);
  return session;
}
