import type { PurchaseCode } from '@tickover/contracts/billing';
import type { Vehicle } from '@tickover/contracts/vehicles';

import { usePurchase, type Purchase } from '../../billing/hooks/usePurchase';
import { purchaseCheck } from '../../billing/services/purchaseFlows';
import { getVehicleChecksKey } from '../services/checkCache';

export function useCheckPurchase(vehicle: Vehicle, code: PurchaseCode): Purchase {
  return usePurchase((context) =>
    purchaseCheck(context, vehicle, code).catch((error: unknown) => {
      // A refusal can mean that another phone has bought the check.
      void context.queryClient.invalidateQueries({ queryKey: getVehicleChecksKey(vehicle.id) });
      throw error;
    }),
  );
}
