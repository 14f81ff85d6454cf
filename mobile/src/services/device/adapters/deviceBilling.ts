import { Platform } from 'react-native';

import type { Billing } from '../billing';
import { appStoreBilling } from './appStoreBilling';
import { googlePlayBilling } from './googlePlayBilling';

export function createDeviceBilling(): Billing {
  return Platform.OS === 'ios' ? appStoreBilling : googlePlayBilling;
}
