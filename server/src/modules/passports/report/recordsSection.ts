import { formatDate, formatMiles } from '@tickover/contracts/common';
import type { PassportRecord } from '@tickover/contracts/passports';
import { CATEGORY_LABELS, WORK_ITEM_LABELS } from '@tickover/contracts/records';

import type { SectionContent } from './model';

export function buildRecordsSection(records: PassportRecord[], hasOlderRecords: boolean): SectionContent {
  if (records.length === 0) return { footnote: 'The owner hasn’t logged any services, repairs or tyres.' };

  const caution = 'The owner entered these and Tickover hasn’t checked them. Ask to see the receipts.';
  return {
    entries: records.map(({ category, date, mileage, workItems }) => ({
      tone: 'neutral',
      icon: 'records',
      title: `${CATEGORY_LABELS[category]} · ${formatDate(date)}`,
      value: mileage === null ? '' : formatMiles(mileage),
      detail: workItems.map((workItem) => WORK_ITEM_LABELS[workItem]).join(', '),
    })),
    footnote: hasOlderRecords ? `These are the latest ${records.length} records. ${caution}` : caution,
  };
}
