import { createApiClient } from '../../../services/http/apiClient';
import type { Services } from '../../../services/services';
import { fetchAccount } from '../../account/services/accountService';
import { reconcileNotifications } from './reconcileNotifications';
import { fetchUpcomingReminders } from './reminderService';

/** The background task's body. It runs without the React tree, so it reads the token from the keychain. */
export async function refreshRemindersInBackground(services: Services): Promise<void> {
  const token = await services.tokenStore.getToken();
  if (token === null) return;

  const api = createApiClient(services, { getToken: () => token });
  const account = await fetchAccount(api);
  const reminders = account.notificationsEnabled ? await fetchUpcomingReminders(api) : [];
  await reconcileNotifications(services.notifier, reminders);
}
