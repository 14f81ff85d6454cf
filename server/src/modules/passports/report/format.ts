import { NOT_RECORDED, type CheckFact } from '@tickover/contracts/checks';

import type { Figure } from './model';

export function formatOptional<Value>(value: Value | null, formatValue: (value: Value) => string): string {
  return value === null ? NOT_RECORDED : formatValue(value);
}

export function toFigure({ label, value }: CheckFact): Figure {
  return { label, value: value ?? NOT_RECORDED };
}
