import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../services/ServicesContext';
import { upcomingRemindersKey } from '../services/reminderCache';
import { fetchUpcomingReminders } from '../services/reminderService';

export function useUpcomingReminders() {
  const api = useApi();
  return useQuery({
    queryKey: upcomingRemindersKey,
    queryFn: () => fetchUpcomingReminders(api),
    refetchOnWindowFocus: 'always',
  });
}
