import type { Page } from '@tickover/contracts/common';
import type { UpcomingReminder } from '@tickover/contracts/reminders';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchUpcomingReminders(api: ApiClient): Promise<UpcomingReminder[]> {
  const response = await api.get<Page<UpcomingReminder>>('/v1/reminders');
  return response.data.items;
}
