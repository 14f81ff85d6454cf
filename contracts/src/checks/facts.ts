export const NOT_RECORDED = 'Not recorded';

/** `neutral` is reserved for missing data, so that a gap never looks like `success`. */
export type CheckTone = 'success' | 'info' | 'warning' | 'error' | 'neutral';

/** A line of a label and value table. A null `value` reads `NOT_RECORDED`. */
export interface CheckFact {
  label: string;
  value: string | null;
}

export function buildFact<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string,
): CheckFact {
  return { label, value: value === null ? null : formatValue(value) };
}
