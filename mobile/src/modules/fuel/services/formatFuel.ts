import type { FuelCategory } from '@tickover/contracts/records';

import { i18n } from '../../../i18n/i18n';

const t = i18n.getFixedT(null, 'fuel');

/** `38.25 litres` or `40 kWh` */
export function formatQuantity(category: FuelCategory, quantity: number): string {
  return t(`${category}.quantity`, { count: Number(quantity.toFixed(2)) });
}

/** `35.6 mpg` or `3.8 mi/kWh` */
export function formatEconomy(category: FuelCategory, economy: number): string {
  return `${economy.toFixed(1)} ${t(`${category}.shortEconomyUnit`)}`;
}
