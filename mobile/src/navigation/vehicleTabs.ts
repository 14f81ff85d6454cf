import type { Vehicle } from '@tickover/contracts/vehicles';
import type { ComponentType } from 'react';

import { OverviewTab } from '../modules/vehicles/components/OverviewTab';

export type VehicleTabName = 'overview';

interface VehicleTab {
  name: VehicleTabName;
  Content: ComponentType<{ vehicle: Vehicle }>;
}

/** The tabs of Car Detail, in display order. */
export const VEHICLE_TABS: VehicleTab[] = [{ name: 'overview', Content: OverviewTab }];
