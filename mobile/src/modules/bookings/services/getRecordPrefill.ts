import { RECORD_CATEGORY_BY_SERVICE, type Booking } from '@tickover/contracts/bookings';

import type { RecordPrefill } from '../../records/services/recordForm';

export function getRecordPrefill({ serviceType, date, provider, priceGbpPence }: Booking): RecordPrefill {
  return {
    category: RECORD_CATEGORY_BY_SERVICE[serviceType],
    date,
    garage: provider.name,
    costGbpPence: priceGbpPence,
    // The only service that names exactly one work item.
    workItems: serviceType === 'airConditioning' ? ['airConditioning'] : [],
  };
}
