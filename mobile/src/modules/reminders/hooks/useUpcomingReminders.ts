import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../services/ServicesContext';
import { fetchUpcomingReminders } from '../services/reminderService';

/** Invalidate it after any change from which the server recomputes reminders. */
export const upcomingRemindersKey = ['upcomingReminders'];

export function useUpcomingReminders() {
  const api = useApi();
  return useQuery({
    queryKey: upcomingRemindersKey,
    queryFn: () => fetchUpcomingReminders(api),
    refetchOnWindowFocus: 'always',
  });
}
