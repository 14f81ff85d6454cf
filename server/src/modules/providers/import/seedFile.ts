import type { PostcodeLocation } from '@tickover/contracts/postcodes';

import type { Transaction } from '../../../database/connection';
import { groupIntoBatches } from '../../../utils/groupIntoBatches';
import { readCsvRows, type CsvFormat, type CsvRow } from '../../../utils/readCsvRows';
import { findPostcodeLocations } from '../../postcodes/service';
import type { ProviderValues } from '../tables';
import { SkippedRowError, type FileReport } from './fileReport';
import { repairPostcode } from './parseFields';

export interface SeedFile {
  path: string;
  report: FileReport;
}

export interface ImportContext {
  datasetName: string;
  transaction: Transaction;
  now: Date;
}

export interface ParsedProvider {
  rowNumber: number;
  provider: ProviderValues;
}

export type ProviderReader = (file: SeedFile, context: ImportContext) => AsyncIterable<ParsedProvider>;

export interface LocatedRow<Column extends string> {
  values: Record<Column, string>;
  /** Undefined when the row's postcode is invalid or unknown. */
  location: PostcodeLocation | undefined;
  addCorrection: (description: string) => void;
}

interface ProviderCsvFormat<Column extends string> extends CsvFormat<Column> {
  postcodeColumn: Column;
  /** Throws SkippedRowError for a row that must not be loaded. */
  parseRow: (row: LocatedRow<Column>) => ProviderValues;
}

export function readSeedRows<Column extends string>(
  { path, report }: SeedFile,
  format: CsvFormat<Column>,
): AsyncGenerator<CsvRow<Column>> {
  return readCsvRows(path, format, (rowNumber, reason) => report.addSkippedRow(rowNumber, reason));
}

/** Returns undefined, and reports the row, when `parseRow` throws SkippedRowError. */
export function parseOrSkipRow<Value>(
  report: FileReport,
  rowNumber: number,
  parseRow: () => Value,
): Value | undefined {
  try {
    return parseRow();
  } catch (error) {
    if (!(error instanceof SkippedRowError)) throw error;
    report.addSkippedRow(rowNumber, error.message);
    return undefined;
  }
}

/** Streams a CSV file of providers, and looks up the postcodes of each batch in one query. */
export async function* readProviderCsv<Column extends string>(
  file: SeedFile,
  transaction: Transaction,
  { postcodeColumn, parseRow, ...format }: ProviderCsvFormat<Column>,
): AsyncGenerator<ParsedProvider> {
  for await (const batch of groupIntoBatches(readSeedRows(file, format))) {
    const rows = batch.map((row) => ({ ...row, postcode: repairPostcode(row.values[postcodeColumn]) }));
    const locations = await findPostcodeLocations(
      transaction,
      rows.map(({ postcode }) => postcode),
    );

    for (const { rowNumber, values, postcode } of rows) {
      const location = locations.get(postcode);
      const addCorrection = (description: string) => file.report.addCorrection(rowNumber, description);
      const provider = parseOrSkipRow(file.report, rowNumber, () =>
        parseRow({ values, location, addCorrection }),
      );
      if (!provider) continue;

      if (location && postcode !== values[postcodeColumn]) addCorrection('mistyped postcode');
      yield { rowNumber, provider };
    }
  }
}
