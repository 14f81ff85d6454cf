import { getWeekdayIndex, isOpenAt, type Provider, type WeekTime } from '@tickover/contracts/providers';

import { toUkDate, toUkTime } from '../../utils/ukTime';
import type { ProviderRow } from './tables';

export function toWeekTime(instant: Date): WeekTime {
  return { weekdayIndex: getWeekdayIndex(toUkDate(instant)), time: toUkTime(instant) };
}

export function toProvider(row: ProviderRow, now: WeekTime): Provider {
  return {
    id: row.id,
    kind: row.kind,
    name: row.name,
    brand: row.brand,
    address: row.address,
    phone: row.phone,
    lat: row.lat,
    lng: row.lng,
    isPositionApproximate: row.isPositionApproximate,
    isOpenNow: row.openingHours && isOpenAt(row.openingHours, now),
    isBookable: row.bookingEmail !== null,
    services: row.services,
    fuelPrices: row.fuelPrices,
    connectors: row.connectors,
  };
}
