import type { CheckPurchaseRequest } from '@tickover/contracts/checks';
import type { Vehicle } from '@tickover/contracts/vehicles';

import { usePurchase, type Purchase } from '../../billing/hooks/usePurchase';
import { purchaseCheck } from '../../billing/services/purchaseFlows';
import { getVehicleChecksKey } from '../services/checkCache';

export function useCheckPurchase(vehicle: Vehicle, request: CheckPurchaseRequest): Purchase {
  return usePurchase({ code: request.code, vehicleId: vehicle.id }, (context) =>
    purchaseCheck(context, vehicle, request).catch((error: unknown) => {
      // The error can mean that another phone has bought the check.
      void context.queryClient.invalidateQueries({ queryKey: getVehicleChecksKey(vehicle.id) });
      throw error;
    }),
  );
}
