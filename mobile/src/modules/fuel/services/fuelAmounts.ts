import { parsePoundsToPence, parseUkNumber } from '@tickover/contracts/common';
import type { FuelCategory } from '@tickover/contracts/records';

/** A lower price was typed in pounds: 1.399 for 139.9p a litre, or 0.79 for 79p a kWh. */
const MIN_UNIT_PRICES_PENCE: Record<FuelCategory, number> = { fuel: 10, charging: 1 };

/** The text of the three linked fields: litres or kWh, pence for each, and the total in pounds. */
export interface FuelAmounts {
  quantity: string;
  unitPrice: string;
  cost: string;
}

export type AmountName = keyof FuelAmounts;

function parseUnitPrice(text: string, category: FuelCategory): number | null {
  const price = parseUkNumber(text);
  return price !== null && price < MIN_UNIT_PRICES_PENCE[category] ? price * 100 : price;
}

/** Returns the text of the field `name` from the other two, or blank text when they do not determine it. */
export function deriveAmount(name: AmountName, amounts: FuelAmounts, category: FuelCategory): string {
  const quantity = parseUkNumber(amounts.quantity);
  const unitPricePence = parseUnitPrice(amounts.unitPrice, category);
  const costPence = parsePoundsToPence(amounts.cost);

  switch (name) {
    case 'quantity':
      return costPence !== null && unitPricePence ? (costPence / unitPricePence).toFixed(2) : '';
    case 'unitPrice':
      return costPence !== null && quantity ? (costPence / quantity).toFixed(1) : '';
    case 'cost':
      return quantity !== null && unitPricePence !== null
        ? (Math.round(quantity * unitPricePence) / 100).toFixed(2)
        : '';
  }
}
