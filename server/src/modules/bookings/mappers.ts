import { RECORD_CATEGORY_BY_SERVICE, type Booking } from '@tickover/contracts/bookings';

import { toUkTime } from '../../utils/ukTime';
import type { JoinedBookingRow } from './queries';

export function toBooking(row: JoinedBookingRow): Booking {
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    providerId: row.providerId,
    serviceType: row.serviceType,
    slot: row.slot.toISOString(),
    date: row.date,
    time: toUkTime(row.slot),
    state: row.state,
    cancelledBy: row.cancelledBy,
    priceGbpPence: row.priceGbpPence,
    contactName: row.contactName,
    contactPhone: row.contactPhone,
    notes: row.notes,
    responseDueAt: row.responseDueAt.toISOString(),
    hasRecord: row.sameDayRecordCategories.includes(RECORD_CATEGORY_BY_SERVICE[row.serviceType]),
    vehicle: row.vehicle,
    provider: row.provider,
  };
}
