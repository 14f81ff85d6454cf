import type { ImportFormat } from '@tickover/contracts/imports';

import { ApiError } from '../../../http/apiError';
import { isWrittenDate } from '../../../utils/parseDate';
import { EXPORT_HEADERS } from '../../exports/recordsCsv';
import { isBlankOrZero } from '../cells/parseWords';
import { matchHeader } from './headers';
import { isFuelioExport, readFuelioTable } from './readFuelioTable';
import { assertRowCount, LEADING_ROW_COUNT, readRows, type Row } from './readRows';
import type { Table } from './table';
import { unpivotCategories } from './unpivotCategories';

const SUMMARY_LABEL_PATTERN = /^((grand|sub|\d{4})[ -]?)?(totals?|sum|average)\b/i;
const FORMULA_ERROR_PATTERN = /^#(DIV\/0|VALUE|REF|NUM)!$/;

/** The headers that identify each app's export. */
const FORMAT_HEADERS: [ImportFormat, readonly string[]][] = [
  ['tickover', EXPORT_HEADERS],
  ['fuelly', ['fuelup_date', 'price']],
  ['lubeLogger', ['FuelConsumed', 'IsFillToFull']],
  ['lubeLogger', ['Date', 'Odometer', 'Description', 'Notes', 'Cost']],
];

function detectFormat(headers: string[]): ImportFormat {
  const toKey = (header: string) => header.toLowerCase().replace(/[^a-z]/g, '');
  const keys = headers.map(toKey);
  const match = FORMAT_HEADERS.find(([, required]) =>
    required.every((header) => keys.includes(toKey(header))),
  );
  return match?.[0] ?? 'spreadsheet';
}

function hasDate({ cells }: Row): boolean {
  return cells.some(isWrittenDate);
}

function countFilledCells({ cells }: Row): number {
  return cells.filter(Boolean).length;
}

function countKnownHeaders(row: Row): number {
  const fields = new Set(row.cells.flatMap((cell) => matchHeader(cell)?.field ?? []));
  return fields.has('date') && !hasDate(row) ? fields.size : 0;
}

/** Prefers the row with the most known headers, then the row above the first date. A file can have none. */
function splitHeader(rows: Row[]): { header?: Row; dataRows: Row[] } {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const scores = leadingRows.map(countKnownHeaders);
  const headerIndex = scores.indexOf(Math.max(...scores, 2));
  if (headerIndex !== -1) return { header: rows[headerIndex], dataRows: rows.slice(headerIndex + 1) };

  const dataIndex = leadingRows.findIndex((row) => countFilledCells(row) > 1 && hasDate(row));
  if (dataIndex === -1) return { dataRows: [] };
  const header = rows.slice(0, dataIndex).findLast((row) => countFilledCells(row) > 1);
  return { header, dataRows: rows.slice(dataIndex) };
}

function isSummaryRow(row: Row): boolean {
  return SUMMARY_LABEL_PATTERN.test(row.cells.find(Boolean) ?? '') && !hasDate(row);
}

/** True for a row whose formulas were filled down before it had any values. */
function isUnusedRow({ cells }: Row): boolean {
  return cells.every((cell) => isBlankOrZero(cell) || FORMULA_ERROR_PATTERN.test(cell));
}

function readPlainTable(allRows: Row[]): Table {
  const { header, dataRows } = splitHeader(allRows);
  const isRepeatedHeader = (row: Row) => header?.cells.every((cell, index) => cell === row.cells[index]);
  const rows = dataRows.filter((row) => !isRepeatedHeader(row) && !isSummaryRow(row) && !isUnusedRow(row));

  const columnCount = rows.reduce((maxCount, { cells }) => Math.max(maxCount, cells.length), 0);
  const headers = header?.cells ?? Array.from({ length: columnCount }, () => '');
  return unpivotCategories({ format: detectFormat(headers), headers, rows });
}

/** Returns a file's headers and data rows, without titles, totals and empty rows. */
export function readTable(content: Buffer): Table {
  const rows = readRows(content);
  const table = isFuelioExport(rows) ? readFuelioTable(rows) : readPlainTable(rows);
  if (table.rows.length === 0) throw new ApiError(422, 'import_no_records', 'File has no dated rows');
  assertRowCount(table.rows.length);
  return table;
}
