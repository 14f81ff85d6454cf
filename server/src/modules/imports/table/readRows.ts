import { isUtf8 } from 'node:buffer';

import { MAX_IMPORT_ROWS } from '@tickover/contracts/imports';
import { parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import { ApiError } from '../../../http/apiError';
import { buildCsvOptions, CSV_DELIMITERS } from '../../../utils/csvOptions';
import { isWrittenDate } from '../../../utils/parseDate';
import { matchHeader } from './headers';

/** The header must be among this many rows. */
export const LEADING_ROW_COUNT = 30;

const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const MAX_COLUMNS = 100;
/** Bounds the parsing work while allowing an empty row between every two rows. */
const MAX_PARSED_ROWS = 2 * MAX_IMPORT_ROWS + 1_000;
const BINARY_PATTERN = /^%PDF-|\0/;
const PADDING_CHARACTERS = ` \r\n${CSV_DELIMITERS.join('')}`;

export interface Row {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

export function assertRowCount(rowCount: number, maxRowCount = MAX_IMPORT_ROWS): void {
  if (rowCount <= maxRowCount) return;
  throw new ApiError(413, 'import_too_many_rows', `File has too many rows: maxRows=${MAX_IMPORT_ROWS}`);
}

/** Excel can write a million empty rows after the data. */
function trimEmptyRows(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && PADDING_CHARACTERS.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex);
}

function parseCells(text: string, delimiter: string, options: Options): string[][] {
  const rows: string[][] = parse(text, {
    ...buildCsvOptions(delimiter),
    ignore_last_delimiters: MAX_COLUMNS,
    ...options,
  });
  return rows.map((cells) => cells.map((cell) => cell.trim()));
}

/** Chooses the delimiter that splits the leading rows into the most known headers and dates. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = CSV_DELIMITERS.map((delimiter) => {
    const rows = parseCells(sample, delimiter, { to: LEADING_ROW_COUNT, skip_records_with_error: true });
    const cells = rows.filter((row) => row.length > 1).flat();
    return cells.filter((cell) => isWrittenDate(cell) || (!/\d/.test(cell) && matchHeader(cell))).length;
  });
  return CSV_DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Returns the non-empty rows of a CSV file in UTF-8 or Windows-1252. */
export function readRows(content: Buffer): Row[] {
  const text = trimEmptyRows(iconv.decode(content, isUtf8(content) ? 'utf8' : 'windows-1252'));
  if (BINARY_PATTERN.test(text)) {
    throw new ApiError(415, 'import_not_csv', 'File is not UTF-8 or Windows-1252 text');
  }

  let rows: string[][];
  try {
    rows = parseCells(text, detectDelimiter(text), { to: MAX_PARSED_ROWS + 1 });
  } catch (error) {
    throw new ApiError(422, 'import_malformed', `Malformed CSV: ${(error as Error).message}`);
  }

  assertRowCount(rows.length, MAX_PARSED_ROWS);
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
}
