import {
  CATEGORY_LABELS,
  isFuelCategory,
  WORK_ITEM_LABELS,
  type RecordCategory,
  type VehicleRecord,
} from '@tickover/contracts/records';

import type { IconName } from '../../../components/ui';
import type { Tone } from '../../../constants/theme';
import { i18n } from '../../../i18n/i18n';
import { formatQuantity } from '../../fuel/services/formatFuel';

const t = i18n.getFixedT(null, ['records', 'fuel']);

export const CATEGORY_APPEARANCES: Record<RecordCategory, { icon: IconName; tone: Tone }> = {
  fuel: { icon: 'water-outline', tone: 'info' },
  charging: { icon: 'flash-outline', tone: 'info' },
  service: { icon: 'build-outline', tone: 'success' },
  repair: { icon: 'hammer-outline', tone: 'warning' },
  tyres: { icon: 'disc-outline', tone: 'warning' },
  mot: { icon: 'construct-outline', tone: 'success' },
  insurance: { icon: 'shield-outline', tone: 'neutral' },
  tax: { icon: 'receipt-outline', tone: 'neutral' },
  other: { icon: 'pricetag-outline', tone: 'neutral' },
};

/** True for the categories that can have work items and fix advisories. */
export function isGarageWork(category: RecordCategory): boolean {
  return ['service', 'repair', 'tyres', 'mot'].includes(category);
}

/** The label of a record's `garage` field. */
export function getPayeeLabel(category: RecordCategory): string {
  if (isFuelCategory(category)) return t(`fuel:${category}.supplier`);
  return isGarageWork(category) ? t('fields.garage') : t('fields.payee');
}

/** `38.2 litres`, `Service`, `Wipers and 1 more`, or else the first line of the notes. */
export function getRecordTitle({ category, litres, kwh, workItems, notes }: VehicleRecord): string {
  if (litres !== null) return formatQuantity('fuel', litres);
  if (kwh !== null) return formatQuantity('charging', kwh);
  if (!['repair', 'tyres', 'other'].includes(category)) return CATEGORY_LABELS[category];

  const [first, ...others] = workItems.map((workItem) => WORK_ITEM_LABELS[workItem]);
  if (first === undefined) return notes.split('\n')[0] || CATEGORY_LABELS[category];
  if (others.length === 0) return first;
  return t('timeline.moreWorkItems', { first, second: others[0]?.toLowerCase(), count: others.length });
}
