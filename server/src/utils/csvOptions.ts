import type { Options } from 'csv-parse';

export const CSV_DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 100_000;

/** Accepts CSV as people save it: any line ending, rows of unequal length and stray quotes. */
export function buildCsvOptions(delimiter: string): Options {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
  };
}
