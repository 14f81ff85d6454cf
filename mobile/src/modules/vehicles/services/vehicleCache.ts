import type { QueryClient } from '@tanstack/react-query';
import type { Vehicle, VehicleDetail } from '@tickover/contracts/vehicles';

import { upcomingRemindersKey } from '../../reminders/services/reminderCache';

export const vehicleListKey = ['vehicles'];

/** Other features prefix their per-vehicle query keys with this, so that removing the vehicle drops them. */
export function getVehicleKey(vehicleId: string) {
  return ['vehicle', vehicleId];
}

export function getVehicleDetailKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'detail'];
}

/** Writes a vehicle that the server has changed into the cached detail and list. */
export function cacheVehicle(queryClient: QueryClient, vehicle: VehicleDetail): void {
  queryClient.setQueryData(getVehicleDetailKey(vehicle.id), vehicle);

  const vehicles = queryClient.getQueryData<Vehicle[]>(vehicleListKey);
  if (vehicles?.some(({ id }) => id === vehicle.id)) {
    const updatedVehicles = vehicles.map((listed) => (listed.id === vehicle.id ? vehicle : listed));
    queryClient.setQueryData(vehicleListKey, updatedVehicles);
  } else {
    queryClient.setQueryData(vehicleListKey, vehicles && [...vehicles, vehicle]);
    void queryClient.invalidateQueries({ queryKey: vehicleListKey });
  }
  void queryClient.invalidateQueries({ queryKey: upcomingRemindersKey });
}

/** Also marks as stale what the server derives from the vehicle, such as its schedule and its Passport. */
export function cacheEditedVehicle(queryClient: QueryClient, vehicle: VehicleDetail): void {
  void queryClient.invalidateQueries({ queryKey: getVehicleKey(vehicle.id), refetchType: 'none' });
  cacheVehicle(queryClient, vehicle);
}

export function evictVehicle(queryClient: QueryClient, vehicleId: string): void {
  queryClient.setQueryData<Vehicle[]>(vehicleListKey, (vehicles) =>
    vehicles?.filter(({ id }) => id !== vehicleId),
  );
  queryClient.removeQueries({ queryKey: getVehicleKey(vehicleId) });
  void queryClient.invalidateQueries({ queryKey: upcomingRemindersKey });
}
