import type { Vehicle } from '@tickover/contracts/vehicles';
import type { ComponentType } from 'react';

import { AskTab } from '../modules/ask/components/AskTab';
import { ChecksTab } from '../modules/checks/components/ChecksTab';
import { DiagnosticsTab } from '../modules/diagnostics/components/DiagnosticsTab';
import { SellTab } from '../modules/market/components/SellTab';
import { RecordsTab } from '../modules/records/components/RecordsTab';
import { OverviewTab } from '../modules/vehicles/components/OverviewTab';

export type VehicleTabName = 'overview' | 'records' | 'checks' | 'ask' | 'diagnostics' | 'sell';

export interface VehicleTabProps {
  vehicle: Vehicle;
  /** The question that another screen opened the Ask tab with. */
  question?: string;
}

interface VehicleTab {
  name: VehicleTabName;
  Content: ComponentType<VehicleTabProps>;
}

/** The tabs of Car Detail, in display order. */
export const VEHICLE_TABS: VehicleTab[] = [
  { name: 'overview', Content: OverviewTab },
  { name: 'records', Content: RecordsTab },
  { name: 'checks', Content: ChecksTab },
  { name: 'ask', Content: AskTab },
  { name: 'diagnostics', Content: DiagnosticsTab },
  { name: 'sell', Content: SellTab },
];
