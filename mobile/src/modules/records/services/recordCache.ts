import type { QueryClient } from '@tanstack/react-query';

import { upcomingRemindersKey } from '../../reminders/hooks/useUpcomingReminders';
import { getVehicleKey, vehicleListKey } from '../../vehicles/services/vehicleCache';

/** A record can change the vehicle's timeline, economy, costs, schedule, mileage and reminders. */
export async function invalidateRecords(queryClient: QueryClient, vehicleId: string): Promise<void> {
  const queryKeys = [getVehicleKey(vehicleId), vehicleListKey, upcomingRemindersKey];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
