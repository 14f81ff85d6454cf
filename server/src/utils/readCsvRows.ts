import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';

import { parse } from 'csv-parse';

import { buildCsvOptions, CSV_DELIMITERS } from './csvOptions';

const MAX_HEADER_LINE_NUMBER = 20;

export interface CsvFormat<Column extends string> {
  /** Names are matched whatever their letter case, spacing and punctuation. */
  requiredColumns: readonly Column[];
  /** An absent column reads as empty text. */
  optionalColumns?: readonly Column[];
}

export interface CsvRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed. */
  values: Record<Column, string>;
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function streamRecords(path: string, delimiter: string, maxLineCount?: number): AsyncIterable<string[]> {
  const parser = parse({
    bom: true,
    ...buildCsvOptions(delimiter),
    to_line: maxLineCount,
    // While the header is being located, a wrong delimiter can make valid quoting look malformed.
    skip_records_with_error: maxLineCount !== undefined,
  });
  // A read error destroys the parser, and so reaches the caller's loop.
  return pipeline(createReadStream(path), parser, () => {});
}

/** The header is the first row that has every required column, under any of the delimiters. */
async function findHeader(path: string, requiredColumns: readonly string[]) {
  let fewestMissingColumns = requiredColumns;
  for (const delimiter of CSV_DELIMITERS) {
    let rowNumber = 0;
    for await (const record of streamRecords(path, delimiter, MAX_HEADER_LINE_NUMBER)) {
      rowNumber += 1;
      const names = record.map(normalizeColumnName);
      const missingColumns = requiredColumns.filter((column) => !names.includes(normalizeColumnName(column)));
      if (missingColumns.length === 0) return { delimiter, rowNumber, names };
      if (missingColumns.length < fewestMissingColumns.length) fewestMissingColumns = missingColumns;
    }
  }
  throw new Error(
    `${basename(path)}: the CSV header lacks required columns: ${fewestMissingColumns.join(', ')}`,
  );
}

/**
 * Streams the rows under the header of an operator's CSV file, without the empty ones.
 * Throws when a required column is missing, a column is repeated, or the text or its quoting is invalid.
 */
export async function* readCsvRows<Column extends string>(
  path: string,
  { requiredColumns, optionalColumns = [] }: CsvFormat<Column>,
  onSkippedRow: (rowNumber: number, reason: string, fields: string[]) => void,
): AsyncGenerator<CsvRow<Column>> {
  const header = await findHeader(path, requiredColumns);
  const columnIndexes = [...requiredColumns, ...optionalColumns].map((column) => {
    const name = normalizeColumnName(column);
    const index = header.names.indexOf(name);
    if (index !== header.names.lastIndexOf(name)) {
      throw new Error(`${basename(path)}: repeated column: ${column}`);
    }
    return { column, index };
  });

  let rowNumber = 0;
  for await (const record of streamRecords(path, header.delimiter)) {
    rowNumber += 1;
    if (rowNumber <= header.rowNumber || record.every((field) => field.trim() === '')) continue;
    if (record.slice(header.names.length).some((field) => field.trim() !== '')) {
      onSkippedRow(
        rowNumber,
        'more fields than the header; quote any value that contains the separator',
        record,
      );
      continue;
    }

    const entries = columnIndexes.map(({ column, index }) => [column, record[index]?.trim() ?? ''] as const);
    if (entries.some(([, value]) => value.includes('\uFFFD') || value.includes('\0'))) {
      throw new Error(`${basename(path)}: row ${rowNumber} is not UTF-8 text; save the file as "CSV UTF-8"`);
    }
    yield { rowNumber, values: Object.fromEntries(entries) as Record<Column, string> };
  }
}
