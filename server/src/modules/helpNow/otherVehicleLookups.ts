import { incidentVehicleSchema } from '@tickover/contracts/helpNow';
import { registrationSchema } from '@tickover/contracts/vehicles';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, lte } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { CronJob } from '../../jobs/job';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { fetchRecord } from '../vehicles/register/fetchRecord';
import { incidents, type IncidentRow } from './tables';

const MAX_LOOKUPS_PER_RUN = 50;
const LEASE_MINUTES = 5;
const LOOKUPS_PER_USER_LIMIT: RateLimit = { name: 'incidentLookups', maxRequests: 30, windowMinutes: 60 };

/** Returns the columns to store with a new `otherRegistration`. */
export function planLookup(
  otherRegistration: string | null,
  now: Date,
): Pick<IncidentRow, 'otherVehicle' | 'nextLookupAt'> {
  const canLookUp = registrationSchema.safeParse(otherRegistration).success;
  return { otherVehicle: null, nextLookupAt: canLookUp ? now : null };
}

/** Postpones each claimed lookup by `LEASE_MINUTES`, so one that fails or crashes becomes due again then. */
function claimDueLookups({ database, clock }: ServerContext): Promise<IncidentRow[]> {
  const dueIncidents = database
    .$with('due_incidents')
    .as(
      database
        .select({ id: incidents.id })
        .from(incidents)
        .where(lte(incidents.nextLookupAt, clock.now()))
        .orderBy(incidents.nextLookupAt)
        .limit(MAX_LOOKUPS_PER_RUN)
        .for('no key update', { skipLocked: true }),
    );
  return database
    .with(dueIncidents)
    .update(incidents)
    .set({ nextLookupAt: addMinutes(clock.now(), LEASE_MINUTES) })
    .where(inArray(incidents.id, database.select().from(dueIncidents)))
    .returning();
}

async function lookUpOtherVehicle(
  context: ServerContext,
  { id, userId, otherRegistration }: IncidentRow,
): Promise<void> {
  if (otherRegistration === null) return;

  await enforceRateLimit(context, LOOKUPS_PER_USER_LIMIT, userId);
  const record = await fetchRecord(context, otherRegistration);
  await context.database
    .update(incidents)
    .set({ otherVehicle: record && incidentVehicleSchema.parse(record.vehicle), nextLookupAt: null })
    // The user can correct the registration during the lookup.
    .where(and(eq(incidents.id, id), eq(incidents.otherRegistration, otherRegistration)));
}

export const lookUpOtherVehiclesJob: CronJob = {
  name: 'lookUpOtherVehicles',
  schedule: '* * * * *',
  async run(context) {
    const lookups = (await claimDueLookups(context)).map((incident) =>
      lookUpOtherVehicle(context, incident).catch((error: unknown) =>
        context.logger.warn({ err: error, incidentId: incident.id }, 'Other vehicle lookup failed'),
      ),
    );
    await Promise.all(lookups);
  },
};
