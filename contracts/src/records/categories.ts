/** The categories of the record form. */
export const EXPENSE_CATEGORIES = ['service', 'repair', 'tyres', 'mot', 'insurance', 'tax', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** The categories of the fuel log: `fuel` is measured in litres and `charging` in kWh. */
export const FUEL_CATEGORIES = ['fuel', 'charging'] as const;
export type FuelCategory = (typeof FUEL_CATEGORIES)[number];

export const RECORD_CATEGORIES = [...FUEL_CATEGORIES, ...EXPENSE_CATEGORIES] as const;
export type RecordCategory = (typeof RECORD_CATEGORIES)[number];

/** In the contract because the server searches, exports and prints the same words that the app shows. */
export const CATEGORY_LABELS: Record<RecordCategory, string> = {
  fuel: 'Fuel',
  charging: 'Charging',
  service: 'Service',
  repair: 'Repair',
  tyres: 'Tyres',
  mot: 'MOT',
  insurance: 'Insurance',
  tax: 'Tax',
  other: 'Other',
};

export function isFuelCategory(category: RecordCategory): category is FuelCategory {
  return category === 'fuel' || category === 'charging';
}
