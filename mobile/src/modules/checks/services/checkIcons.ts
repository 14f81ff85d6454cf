import type { PurchaseCode } from '@tickover/contracts/billing';
import type { CheckTone } from '@tickover/contracts/checks';

import type { IconName } from '../../../components/ui';

export const CHECK_ICONS: Record<PurchaseCode, IconName> = {
  history: 'shield-checkmark-outline',
  service: 'build-outline',
  valuation: 'cash-outline',
  runningCost: 'calculator-outline',
  evRange: 'battery-charging-outline',
  recall: 'alert-circle-outline',
  spec: 'list-outline',
  passport: 'ribbon-outline',
};

/** An `info` verdict is neither good nor bad, so it has no icon of its own. */
export const TONE_ICONS: Partial<Record<CheckTone, IconName>> = {
  success: 'checkmark',
  warning: 'alert',
  error: 'warning',
  neutral: 'help',
};
