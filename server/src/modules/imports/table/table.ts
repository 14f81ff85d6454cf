import type { ImportField, ImportFormat } from '@tickover/contracts/imports';

import { normalizeHeader } from './headers';
import type { Row } from './readRows';

const MAX_QUOTED_LENGTH = 40;

export interface Table {
  format: ImportFormat;
  /** Empty text for a column that has no header. */
  headers: string[];
  rows: Row[];
}

export interface MappedTable extends Table {
  /** One for each column. */
  fields: ImportField[];
}

/** Returns the indexes of the columns whose normalized header matches `pattern`. */
export function findColumns({ headers }: Table, pattern: RegExp): number[] {
  return headers.flatMap((header, index) => (pattern.test(normalizeHeader(header)) ? index : []));
}

/** Returns the non-empty cells of a column. */
export function listCells({ rows }: Table, columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? '').filter(Boolean);
}

export function listFieldCells(table: MappedTable, field: ImportField): string[] {
  return table.fields.flatMap((columnField, index) => (columnField === field ? listCells(table, index) : []));
}

/** For quoting a cell in the preview. */
export function shortenCell(text: string): string {
  const line = text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_QUOTED_LENGTH ? `${line}…` : line;
}

export function hasQuantityField(fields: string[]): boolean {
  return fields.includes('quantity') || fields.includes('kwh');
}

/** True when the file has a column for amounts of fuel and none that could describe another cost. */
export function isFuelLog({ fields }: MappedTable): boolean {
  return hasQuantityField(fields) && !fields.includes('category') && !fields.includes('description');
}
