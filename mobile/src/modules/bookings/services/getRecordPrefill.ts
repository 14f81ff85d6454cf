import type { Booking } from '@tickover/contracts/bookings';

const RECORD_CATEGORY_BY_SERVICE = {
  mot: 'mot',
  service: 'service',
  diagnostics: 'repair',
  repair: 'repair',
  brakes: 'repair',
  tyres: 'tyres',
  airConditioning: 'repair',
} as const;

export function getRecordPrefill({ serviceType, date, provider }: Booking) {
  return { category: RECORD_CATEGORY_BY_SERVICE[serviceType], date, garage: provider.name };
}
