import { NOT_RECORDED } from '@tickover/contracts/checks';
import { formatDate } from '@tickover/contracts/common';

import { toUkDate } from '../../../utils/ukTime';

export function formatOptional<Value>(value: Value | null, formatValue: (value: Value) => string): string {
  return value === null ? NOT_RECORDED : formatValue(value);
}

export function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatUkDate(instant: string | Date): string {
  return formatDate(toUkDate(new Date(instant)));
}
