import type { PassportRecord } from '@tickover/contracts/passports';

import type { Database } from '../../database/connection';
import { listOwnedChecks, type FetchedCheck } from '../checks/queries';
import { listMotTests } from '../vehicles/queries';
import type { MotTestRow } from '../vehicles/tables';
import { listMaintenanceRecords, MAX_LISTED_RECORDS, type PassportVehicle } from './queries';

/** Everything that a Passport is compiled from. `contentVersion` in queries.ts must cover all of it. */
export interface PassportSource {
  vehicle: PassportVehicle;
  checks: FetchedCheck[];
  /** Newest first; the same for `records`. */
  motTests: MotTestRow[];
  records: PassportRecord[];
  hasOlderRecords: boolean;
}

export async function loadSource(database: Database, vehicle: PassportVehicle): Promise<PassportSource> {
  const [checks, motTests, records] = await Promise.all([
    listOwnedChecks(database, vehicle.id),
    listMotTests(database, vehicle.id),
    listMaintenanceRecords(database, vehicle.id),
  ]);
  return {
    vehicle,
    checks,
    motTests,
    records: records.slice(0, MAX_LISTED_RECORDS),
    hasOlderRecords: records.length > MAX_LISTED_RECORDS,
  };
}
