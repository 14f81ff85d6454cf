import { isBookingUpcoming } from '@tickover/contracts/bookings';
import { calculateEconomy, listFuelCategories } from '@tickover/contracts/fuel';

import type { Database } from '../../database/connection';
import type { VehicleData } from '../../services/answerService';
import { toUkDate } from '../../utils/ukTime';
import { getUser } from '../account/queries';
import { toBooking } from '../bookings/mappers';
import { listUserBookings } from '../bookings/queries';
import { listOwnedChecks, listPaidPurchases } from '../checks/queries';
import { sumCostsByCategory } from '../costs/queries';
import { loadCostSummary } from '../costs/service';
import { findLatestFaultCodes } from '../diagnostics/service';
import { toVehicleRecord } from '../records/mappers';
import { findNewestReading } from '../records/mileage';
import { findNewestRecord, listFixedAdvisories } from '../records/queries';
import { toReminder } from '../reminders/mappers';
import { listUncancelledReminders } from '../reminders/queries';
import { listScheduleItems } from '../schedule/queries';
import { toMotTest, toVehicle } from '../vehicles/mappers';
import { listMotTests } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { listNewestFills } from './queries';

/** Bounds the cost of a reply about economy, however long the fuel log is. */
const MAX_FILL_COUNT = 100;

/** The caller checks who owns `vehicle`. */
export function createVehicleData(database: Database, vehicle: VehicleRow, now: Date): VehicleData {
  const { id, userId } = vehicle;
  const today = toUkDate(now);

  return {
    vehicle: toVehicle(vehicle),
    today,
    listMotTests: async () => (await listMotTests(database, id)).map(toMotTest),
    listFixedAdvisories: () => listFixedAdvisories(database, id),
    findNewestReading: (maxDate) => findNewestReading(database, id, maxDate),
    listScheduleBaselines: () => listScheduleItems(database, id, today),
    sumCostsByCategory: (period) => sumCostsByCategory(database, id, period),
    loadCostSummary: (period) => loadCostSummary(database, vehicle, period, today),
    listOwnedChecks: () => listOwnedChecks(database, id),
    listCheckPurchases: () => listPaidPurchases(database, id),
    findLatestFaultCodes: () => findLatestFaultCodes(database, id),
    getReminderSettings: () => getUser(database, userId),

    async findNewestRecord({ maxDate = today, ...condition }) {
      const record = await findNewestRecord(database, id, { ...condition, maxDate });
      return record && toVehicleRecord(record);
    },

    async loadRecentEconomy(category, period) {
      const fills = await listNewestFills(database, id, { ...period, category, limit: MAX_FILL_COUNT });
      return calculateEconomy(fills, { category, isPlugInHybrid: listFuelCategories(vehicle).length > 1 });
    },

    async listUpcomingBookings() {
      const bookings = (await listUserBookings(database, userId)).map(toBooking);
      return bookings
        .filter((booking) => booking.vehicleId === id && isBookingUpcoming(booking, now))
        .reverse();
    },

    async listScheduledReminders() {
      const reminders = await listUncancelledReminders(database, id);
      return reminders.filter(({ state }) => state === 'scheduled').map(toReminder);
    },
  };
}
