import { toIsoDate } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';

import { useNow } from '../../../hooks/useNow';
import { BookingSummaryCard } from '../../bookings/components/BookingSummaryCard';
import { useOpenBookings } from '../../bookings/hooks/useOpenBookings';
import { findAlertBooking, listAlerts } from '../services/vehicleAlerts';
import { AlertCard } from './AlertCard';

/** What is due for a vehicle, then its open bookings for any other work. */
export function VehicleAlerts({ vehicle }: { vehicle: Vehicle }) {
  const now = useNow();
  const alerts = listAlerts([vehicle], toIsoDate(now));
  const bookings = useOpenBookings(vehicle.id);
  const alertBookings = alerts.map((alert) => findAlertBooking(alert, bookings, now));
  const otherBookings = bookings.filter((booking) => !alertBookings.includes(booking));

  return (
    <>
      {alerts.map((alert) => (
        <AlertCard key={alert.type} alert={alert} />
      ))}
      {otherBookings.map((booking) => (
        <BookingSummaryCard key={booking.id} booking={booking} title={booking.provider.name} />
      ))}
    </>
  );
}
