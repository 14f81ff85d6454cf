import { sumBy } from '@tickover/contracts/common';

import { findCategory, isBlankOrZero } from '../cells/parseWords';
import { hasAmounts, isSameAmount, parseAmount } from './columnContent';
import { matchHeader } from './headers';
import { assertRowCount, type Row } from './readRows';
import { findColumns, type Table } from './table';

const CATEGORY_HEADER_PATTERN =
  /^(fuel|petrol|diesel|charging|servic(e|ing)|maintenance|repairs?|tyres|mot|insurance|(road |car )?tax|breakdown( cover)?|finance|parking|tolls?|cleaning|other|misc)( costs?)?( £| gbp)?$/;
const HEADER_SUFFIX_PATTERN = /[\s_(]{0,3}(costs?|£|gbp).*/i;
const FILL_FIELDS: unknown[] = ['quantity', 'kwh', 'unitPrice'];

/** True when every row's amounts add up to its total, so that the total can be dropped. */
function matchesTotals({ rows }: Table, amountIndexes: number[], totalIndex: number): boolean {
  return rows.every(({ cells }) => {
    const sum = sumBy(amountIndexes, (index) => parseAmount(cells[index]));
    return isSameAmount(sum, parseAmount(cells[totalIndex]));
  });
}

/** Rewrites a sheet that has a money column for each category as one row for each amount, with a type and cost. */
export function unpivotCategories(table: Table): Table {
  const amountIndexes = findColumns(table, CATEGORY_HEADER_PATTERN).filter((index) =>
    hasAmounts(table, index),
  );
  const otherColumns = table.headers
    .map((header, index) => ({ header, index, field: matchHeader(header)?.field }))
    .filter(({ index }) => !amountIndexes.includes(index));
  const totalColumn = otherColumns.find(({ field }) => field === 'cost');
  if (amountIndexes.length < 2) return table;
  if (totalColumn && !matchesTotals(table, amountIndexes, totalColumn.index)) return table;

  const sharedColumns = otherColumns.filter(({ field }) => field !== 'cost');

  function buildRow({ rowNumber, cells }: Row, type = '', cost = ''): Row {
    const canBeFill = type === '' || ['fuel', 'charging'].includes(findCategory(type) ?? '');
    const sharedCells = sharedColumns.map(({ index, field }) =>
      canBeFill || !FILL_FIELDS.includes(field) ? (cells[index] ?? '') : '',
    );
    return { rowNumber, cells: [type, cost, ...sharedCells, ...cells.slice(table.headers.length)] };
  }

  const types = table.headers.map((header) => header.replace(HEADER_SUFFIX_PATTERN, ''));
  const rows: Row[] = [];
  for (const row of table.rows) {
    const filledIndexes = amountIndexes.filter((index) => !isBlankOrZero(row.cells[index]));
    if (filledIndexes.length === 0) rows.push(buildRow(row));
    for (const index of filledIndexes) rows.push(buildRow(row, types[index], row.cells[index]));
    // Checked as the rows grow, because a wide sheet multiplies them.
    assertRowCount(rows.length);
  }
  return { ...table, headers: ['Type', 'Cost', ...sharedColumns.map(({ header }) => header)], rows };
}
