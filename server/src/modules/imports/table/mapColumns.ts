import type { ImportField, ImportOptions } from '@tickover/contracts/imports';

import { isWrittenDate } from '../../../utils/parseDate';
import { hasAmounts, hasOnlyShortDistances, hasRunningTotal, hasSortedDistances } from './columnContent';
import { isBarePriceHeader, matchHeader, normalizeHeader } from './headers';
import { LEADING_ROW_COUNT } from './readRows';
import { findColumns, hasQuantityField, listCells, type Table } from './table';

const NET_PATTERN = /^(net|sub ?total)\b|\bexcl? vat\b|\bex vat\b/;
const PARTS_OR_LABOUR_PATTERN = /^(cost of )?(parts|labou?r)( costs?| price| total)?( £| gbp)?$/;
const VAT_PATTERN = /^vat( £| gbp)?$/;

function getSample(table: Table): Table {
  return { ...table, rows: table.rows.slice(0, LEADING_ROW_COUNT) };
}

/** Rules out a running total as the cost, trip distances as the mileage, and a grade such as "E10" as litres. */
function contradictsField(table: Table, columnIndex: number, field: ImportField): boolean {
  const header = normalizeHeader(table.headers[columnIndex] ?? '');
  if (field === 'cost') return hasRunningTotal(getSample(table), columnIndex);
  if (field === 'mileage' && hasOnlyShortDistances(table, columnIndex)) {
    return /^(miles|km)$/.test(header) || !hasSortedDistances(table, columnIndex);
  }
  if (header === 'fuel') return listCells(table, columnIndex).every((cell) => !/^\d/.test(cell));
  return false;
}

/** Returns the columns that add up to a bill: net and VAT, or else parts, labour and VAT. */
function findCostComponents(table: Table): number[] {
  const findAmounts = (pattern: RegExp) =>
    findColumns(table, pattern).filter((index) => hasAmounts(table, index));
  const [netIndex] = findAmounts(NET_PATTERN);
  const netIndexes = netIndex === undefined ? findAmounts(PARTS_OR_LABOUR_PATTERN) : [netIndex];
  const indexes = [...netIndexes, ...findAmounts(VAT_PATTERN)];
  return indexes.length > 1 ? indexes : [];
}

/** Returns the columns whose header names a field, best match first. An app's own headers are not doubted. */
function listCandidates(table: Table) {
  return table.headers
    .flatMap((header, index) => {
      const match = matchHeader(header);
      return match ? { ...match, index } : [];
    })
    .filter(({ index, field }) => table.format !== 'spreadsheet' || !contradictsField(table, index, field))
    .sort((first, second) => first.rank - second.rank);
}

/** Assigns a field to each column: by `overrides`, else by its header, else by its content. */
export function mapColumns(table: Table, overrides: ImportOptions['columns'] = []): ImportField[] {
  const fields = table.headers.map((_, index) => overrides[index] ?? 'auto');
  const componentIndexes = findCostComponents(table).filter((index) => fields[index] === 'auto');

  function proposeField(index: number, field: ImportField): void {
    const isAvailable = field === 'notes' || field === 'ignored' || !fields.includes(field);
    if (fields[index] === 'auto' && isAvailable) fields[index] = field;
  }

  for (const { index, field } of listCandidates(table)) {
    if (componentIndexes.includes(index)) continue;
    proposeField(index, field);
    // A second column of descriptions or types is kept too.
    if (field === 'description' || field === 'category') proposeField(index, 'notes');
  }

  const componentField = fields.includes('cost') ? 'ignored' : 'cost';
  for (const index of componentIndexes) fields[index] = componentField;

  const hasQuantities = hasQuantityField(fields);
  for (const [index, header] of table.headers.entries()) {
    const cells = listCells(getSample(table), index);
    if (hasQuantities && isBarePriceHeader(header)) proposeField(index, 'unitPrice');
    if (cells.some(isWrittenDate)) proposeField(index, 'date');
    if (cells.some((cell) => cell.startsWith('£'))) proposeField(index, 'cost');
    if (header === '' && cells.some((cell) => /^\p{L}{3}/u.test(cell))) proposeField(index, 'description');
  }
  return fields.map((field) => (field === 'auto' ? 'ignored' : field));
}
