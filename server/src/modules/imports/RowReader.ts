import type { ImportField, ImportProblem } from '@tickover/contracts/imports';
import type { z } from 'zod';

import { parseFlag } from '../../utils/parseFlag';
import { parseNumber, type DecimalSeparator, type ParsedNumber } from '../../utils/parseNumber';
import { unescapeFormula } from '../exports/recordsCsv';
import { isBlank } from './cells/parseWords';
import type { Row } from './table/readRows';
import { shortenCell } from './table/table';

const MONEY_UNIT = String.raw`[£$€]|p|pence|ppl|gbp|usd|eur`;

/** Any other text beside the digits, as in `47k`, makes the cell invalid. */
const UNIT_PATTERNS = {
  mileage: /^(mi|miles|km|kms)?$/,
  cost: new RegExp(`^(${MONEY_UNIT})?$`),
  unitPrice: new RegExp(`^(${MONEY_UNIT})?(/[a-z]+)?$`),
  quantity: /^(l|ltrs?|lit(re|er)s?|gal|gallons?|kwh)?$/,
  kwh: /^(kwh)?$/,
};

export type NumberField = keyof typeof UNIT_PATTERNS;

/** Reads the cells of one row by field, and keeps the first problem that it finds. */
export class RowReader {
  problem: ImportProblem | null = null;

  constructor(
    private readonly row: Row,
    private readonly fields: ImportField[],
  ) {
    const extraCell = row.cells.slice(fields.length).find(Boolean);
    if (extraCell) this.reportProblem('extraCells', 'ignored', extraCell);
  }

  /** Returns null, as the value of the cell. */
  reportProblem(reason: ImportProblem['reason'], field: ImportField, text = this.readText(field)): null {
    this.problem ??= { rowNumber: this.row.rowNumber, reason, field, value: shortenCell(text) };
    return null;
  }

  validateValue<Value>(value: Value, schema: z.ZodType<Value>, field: ImportField): Value {
    const reason = typeof value === 'string' ? 'tooLong' : 'outOfRange';
    if (!schema.safeParse(value).success) this.reportProblem(reason, field);
    return value;
  }

  /** Returns the non-empty cells of every column that has `field`. */
  readCells(field: ImportField): string[] {
    return this.row.cells.filter((cell, index) => cell !== '' && this.fields[index] === field);
  }

  readText(field: ImportField): string {
    return this.readCells(field).map(unescapeFormula).join('\n');
  }

  readNumber(
    field: NumberField,
    defaultSeparator: DecimalSeparator,
    text = this.readText(field),
  ): ParsedNumber | null {
    if (isBlank(text)) return null;
    if (/^(free|foc)$/i.test(text)) return { value: 0, unit: '' };

    const number = parseNumber(text.normalize('NFKC'), defaultSeparator);
    if (!number || !UNIT_PATTERNS[field].test(number.unit)) {
      return this.reportProblem('invalidNumber', field, text);
    }
    return number.value < 0 ? this.reportProblem('negative', field, text) : number;
  }

  readFlag(field: ImportField): boolean | null {
    const text = this.readText(field);
    return isBlank(text) ? null : (parseFlag(text) ?? this.reportProblem('invalidFlag', field));
  }
}
