import type { ImportField, ImportOptions } from '@tickover/contracts/imports';

import { isWrittenDate } from '../cells/parseDate';
import { parseNumber } from '../cells/parseNumber';
import { matchHeader, normalizeHeader } from './headers';
import { LEADING_ROW_COUNT } from './readRows';
import { listCells, type Table } from './table';

/** No car goes this far on one tank, in miles or kilometres. */
const MAX_TRIP_DISTANCE = 1_500;

function isTripDistance(text: string): boolean {
  const distance = parseNumber(text, text.includes('.') ? 'comma' : 'point');
  return distance !== null && distance.value < MAX_TRIP_DISTANCE;
}

/** Rules out "Miles" when it holds trip distances, and "Fuel" when it holds a grade such as "E10". */
function contradictsField(table: Table, columnIndex: number, field: ImportField): boolean {
  const header = normalizeHeader(table.headers[columnIndex] ?? '');
  if (field === 'mileage' && /^(miles|km)$/.test(header))
    return listCells(table, columnIndex).every(isTripDistance);
  if (header === 'fuel') return listCells(table, columnIndex).every((cell) => !/^\d/.test(cell));
  return false;
}

/** Returns the columns whose header names a field, best match first. */
function listCandidates(table: Table) {
  return table.headers
    .flatMap((header, index) => {
      const match = matchHeader(header);
      return match && !contradictsField(table, index, match.field) ? { ...match, index } : [];
    })
    .sort((a, b) => a.rank - b.rank);
}

/** Assigns a field to each column: by `overrides`, else by its header, else by its content. */
export function mapColumns(table: Table, overrides: ImportOptions['columns'] = []): ImportField[] {
  const fields = table.headers.map((_, index) => overrides[index] ?? 'auto');

  function proposeField(index: number, field: ImportField): void {
    const isAvailable = field === 'notes' || field === 'ignored' || !fields.includes(field);
    if (fields[index] === 'auto' && isAvailable) fields[index] = field;
  }

  for (const { index, field } of listCandidates(table)) {
    proposeField(index, field);
    // A second column of descriptions is kept too.
    if (field === 'description') proposeField(index, 'notes');
  }

  const sample = { ...table, rows: table.rows.slice(0, LEADING_ROW_COUNT) };
  for (const index of fields.keys()) {
    const cells = listCells(sample, index);
    if (cells.some(isWrittenDate)) proposeField(index, 'date');
    if (cells.some((cell) => cell.startsWith('£'))) proposeField(index, 'cost');
  }
  return fields.map((field) => (field === 'auto' ? 'ignored' : field));
}
