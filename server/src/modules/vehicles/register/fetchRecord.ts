import type { ServerContext } from '../../../context';
import { ApiError } from '../../../http/apiError';
import { toUkDate } from '../../../utils/ukTime';
import { enforceRateLimit, type RateLimit } from '../../rateLimits/service';
import { normalizeRecord, type NormalizedRecord } from './normalizeRecord';

/** Adding a vehicle takes two lookups, and a full garage can be added within one window. */
const LOOKUPS_PER_USER_LIMIT: RateLimit = { name: 'vehicleLookups', maxRequests: 240, windowMinutes: 60 };

/** Throws 503 on an outage. Can take 15 seconds, so never call it inside a transaction. */
export async function fetchRecord(
  context: ServerContext,
  registration: string,
): Promise<NormalizedRecord | null> {
  const record = await context.vehicleRegister.findVehicle(registration).catch((error: unknown) => {
    context.logger.warn({ err: error }, 'Vehicle register request failed');
    throw new ApiError(503, 'register_unreachable', 'The vehicle register is unreachable');
  });
  return record && normalizeRecord(registration, record, toUkDate(context.clock.now()));
}

/** `fetchRecord` for a registration that a user typed: rate-limited, and throws 404 when there is none. */
export async function lookUpRecord(
  context: ServerContext,
  userId: string,
  registration: string,
): Promise<NormalizedRecord> {
  await enforceRateLimit(context, LOOKUPS_PER_USER_LIMIT, userId);

  const record = await fetchRecord(context, registration);
  if (!record) throw new ApiError(404, 'vehicle_not_found', `No vehicle found: registration=${registration}`);
  return record;
}
