import { MS_PER_DAY } from '@tickover/contracts/common';
import type { ServerContext } from '@tickover/server/context';
import { insertBooking } from '@tickover/server/modules/bookings/queries';
import { listSlots } from '@tickover/server/modules/bookings/slots';
import { getResponseDueAt } from '@tickover/server/modules/bookings/workingDays';
import { getPostcodeLocation } from '@tickover/server/modules/postcodes/service';
import { listNearestProviders } from '@tickover/server/modules/providers/queries';
import { listActiveVehicles } from '@tickover/server/modules/vehicles/queries';
import { generateToken, hashText } from '@tickover/server/utils/tokens';

/** A confirmed booking, a request with no answer, and work that is ready to be added to the records. */
const SAMPLE_BOOKINGS = [
  { serviceType: 'service', state: 'confirmed', daysUntilSlot: 3 },
  { serviceType: 'diagnostics', state: 'requested', daysUntilSlot: 9 },
  { serviceType: 'repair', state: 'confirmed', daysUntilSlot: -6 },
] as const;
const DAYS_SINCE_REQUEST = 10;

/** Inserts the rows directly, so that no email is sent. */
export async function createSampleBookings(
  { database, clock }: ServerContext,
  userId: string,
): Promise<void> {
  const addDaysToNow = (dayCount: number) => new Date(clock.now().getTime() + dayCount * MS_PER_DAY);
  const { lat, lng } = await getPostcodeLocation(database, 'RG1');
  const garages = await listNearestProviders(
    database,
    { kind: 'garage', lat, lng, isBookable: true },
    SAMPLE_BOOKINGS.length,
  );
  const vehicles = await listActiveVehicles(database, userId);

  await database.transaction(async (transaction) => {
    for (const [index, { serviceType, state, daysUntilSlot }] of SAMPLE_BOOKINGS.entries()) {
      const garage = garages[index];
      const vehicle = vehicles[index % vehicles.length];
      const slot = listSlots(garage?.openingHours ?? [], addDaysToNow(daysUntilSlot))[index + 1];
      if (!garage?.bookingEmail || !vehicle || !slot) {
        throw new Error(`Cannot create sample booking: index=${index}`);
      }

      await insertBooking(transaction, {
        vehicleId: vehicle.id,
        providerId: garage.id,
        serviceType,
        state,
        slot: new Date(slot.slot),
        priceGbpPence: garage.services.find(({ type }) => type === serviceType)?.priceGbpPence,
        contactName: 'Sam Carter',
        contactPhone: '07700 900461',
        notes: '',
        garageEmail: garage.bookingEmail,
        tokenHash: hashText(generateToken()),
        responseDueAt: getResponseDueAt(addDaysToNow(-DAYS_SINCE_REQUEST)),
      });
    }
  });
}
