import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { bookingListKey } from '../../bookings/services/bookingCache';
import { upcomingRemindersKey } from '../../reminders/services/reminderCache';
import { getVehicleKey, vehicleListKey } from '../../vehicles/services/vehicleCache';

/** A record can change the vehicle's timeline, economy, costs, schedule, mileage, reminders and bookings. */
export function listAffectedQueryKeys(vehicleId: string): QueryKey[] {
  return [getVehicleKey(vehicleId), vehicleListKey, upcomingRemindersKey, bookingListKey];
}

export async function invalidateRecords(queryClient: QueryClient, vehicleId: string): Promise<void> {
  await Promise.all(
    listAffectedQueryKeys(vehicleId).map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}
