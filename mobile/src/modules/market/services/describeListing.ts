import type { ListingSummary } from '@tickover/contracts/market';

import type { IconName } from '../../../components/ui';
import { i18n } from '../../../i18n/i18n';

const t = i18n.getFixedT(null, 'market');

export function getSellerName({ dealerName }: ListingSummary): string {
  return dealerName ?? t('sellerTypes.private');
}

export function getFuelIcon({ fuelType }: ListingSummary): IconName {
  return fuelType === 'electric' ? 'flash-outline' : 'water-outline';
}

/** `Reading (12 miles)`, or `Reading, RG1` when the search had no position. */
export function formatListingLocation({ town, postcodeDistrict, distanceMiles }: ListingSummary): string {
  if (distanceMiles === null) return `${town}, ${postcodeDistrict}`;
  return t('card.distance', { town, count: distanceMiles });
}
