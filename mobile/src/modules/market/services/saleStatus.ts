import type { SaleListing } from '@tickover/contracts/market';

import type { Tone } from '../../../constants/theme';
import { i18n } from '../../../i18n/i18n';

const STATUS_TONES = {
  unlisted: 'neutral',
  draft: 'warning',
  live: 'success',
  withdrawn: 'neutral',
  takenDown: 'error',
} as const;

export function getSaleStatus(listing: SaleListing): SaleListing['state'] | 'takenDown' {
  return listing.isTakenDown ? 'takenDown' : listing.state;
}

/** Props of the Pill for a vehicle's listing, or for a vehicle that has none. */
export function getSaleBadge(listing: SaleListing | undefined): { label: string; tone: Tone } {
  const status = listing ? getSaleStatus(listing) : 'unlisted';
  return { label: i18n.t(`statuses.${status}`, { ns: 'market' }), tone: STATUS_TONES[status] };
}
