import type { QueryClient } from '@tanstack/react-query';
import type { CheckPurchase, VehicleChecks } from '@tickover/contracts/checks';

import { getVehicleKey } from '../../vehicles/services/vehicleCache';

export function getVehicleChecksKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'checks'];
}

function upsertPurchase(purchases: CheckPurchase[], purchase: CheckPurchase): CheckPurchase[] {
  if (!purchases.some(({ id }) => id === purchase.id)) return [purchase, ...purchases];
  return purchases.map((listed) => (listed.id === purchase.id ? purchase : listed));
}

/** Writes a paid purchase into the cache at once, so that its Buy button cannot be pressed again. */
export function cachePurchase(queryClient: QueryClient, purchase: CheckPurchase): void {
  queryClient.setQueryData<VehicleChecks>(
    getVehicleChecksKey(purchase.vehicleId),
    (cached) => cached && { ...cached, purchases: upsertPurchase(cached.purchases, purchase) },
  );
  void queryClient.invalidateQueries({ queryKey: getVehicleKey(purchase.vehicleId) });
}
