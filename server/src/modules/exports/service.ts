import type { ServerContext } from '../../context';
import { getAccount } from '../account/service';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { listAllRecords } from '../records/queries';
import { getOwnedVehicle, listMotTests } from '../vehicles/queries';
import { buildRecordsCsv } from './recordsCsv';

const EXPORTS_PER_USER_LIMIT: RateLimit = { name: 'export', maxRequests: 120, windowMinutes: 60 };

/** Returns the vehicle's records as CSV, oldest first. */
export async function exportRecordsCsv(
  context: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<string> {
  await enforceRateLimit(context, EXPORTS_PER_USER_LIMIT, userId);
  const vehicle = await getOwnedVehicle(context.database, userId, vehicleId);
  const [records, motTests] = await Promise.all([
    listAllRecords(context.database, vehicle.id),
    listMotTests(context.database, vehicle.id),
  ]);
  return buildRecordsCsv(records.toReversed(), motTests);
}

export async function exportAccount(
  context: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> {
  await enforceRateLimit(context, EXPORTS_PER_USER_LIMIT, userId);
  const data = { exportedAt: context.clock.now().toISOString(), account: await getAccount(context, userId) };
  // One at a time, so that an export holds one pooled connection.
  for (const exportUserData of context.userDataExporters) {
    Object.assign(data, await exportUserData(context, userId));
  }
  return data;
}
