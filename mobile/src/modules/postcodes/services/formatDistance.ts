import { formatMiles } from '@tickover/contracts/common';

import { i18n } from '../../../i18n/i18n';

/** A greater distance would read `10.0 miles`. */
const MAX_MILES_WITH_DECIMAL = 9.95;

/** `0.8 miles`, `14 miles` or, measured to or from the centre of a district, `About 2 miles`. */
export function formatDistance(distanceMiles: number, isApproximate = false): string {
  const roundedDistance = formatMiles(Math.max(1, Math.round(distanceMiles)));
  if (isApproximate) return i18n.t('distance.approximate', { ns: 'postcodes', distance: roundedDistance });
  if (distanceMiles > MAX_MILES_WITH_DECIMAL) return roundedDistance;
  return i18n.t('distance.exact', { ns: 'postcodes', miles: Math.max(0.1, distanceMiles).toFixed(1) });
}
