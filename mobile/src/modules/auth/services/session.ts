import type { QueryClient } from '@tanstack/react-query';
import type { Session } from '@tickover/contracts/auth';

import { resetAccountStores } from '../../../app/persistedStores';
import type { Services } from '../../../services/services';
import { useLocalAccountStore, useSessionStore } from '../../../store/sessionStore';
import { deleteAllLocalFiles } from '../../files/services/localFiles';
import { reconcileNotifications } from '../../reminders/services/reconcileNotifications';

export async function restoreSession({ tokenStore }: Services): Promise<void> {
  // The iOS keychain survives an uninstall, so it can hold a token of an earlier installation.
  if (useLocalAccountStore.getState().user === null) await tokenStore.deleteToken();
  useSessionStore.setState({ token: await tokenStore.getToken() });
}

/** Keeps the phone's data when the same account signs in again after its token was rejected. */
export async function startSession(services: Services, queryClient: QueryClient, { token, user }: Session) {
  if (useLocalAccountStore.getState().user?.id !== user.id) await clearAccountData(services, queryClient);

  await services.tokenStore.saveToken(token);
  useLocalAccountStore.setState({ user: { id: user.id, email: user.email } });
  useSessionStore.setState({ token });
}

/** Deletes the token and keeps the account's data on the phone. */
export async function endSession({ tokenStore }: Services): Promise<void> {
  useSessionStore.setState({ token: null });
  await tokenStore.deleteToken();
}

export async function clearAccountData(services: Services, queryClient: QueryClient): Promise<void> {
  resetAccountStores();
  queryClient.clear();
  await Promise.all([deleteAllLocalFiles(services), reconcileNotifications(services.notifier, [])]);
}
