import { CATEGORY_LABELS, isFuelCategory, WORK_ITEM_LABELS } from '@tickover/contracts/records';
import { stringify } from 'csv-stringify/sync';

import type { RecordFields } from '../records/mappers';
import type { MotTestRow } from '../vehicles/tables';

/** Text that a spreadsheet evaluates, after any number of apostrophes, so that escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

export const EXPORT_HEADERS = [
  'Date',
  'Type',
  'Mileage',
  'Cost (£)',
  'Garage',
  'Work items',
  'Litres',
  'kWh',
  'Full tank',
  'Missed fill',
  'Advisories fixed',
  'Notes',
] as const;

type ExportRow = Record<(typeof EXPORT_HEADERS)[number], string | number | null>;
export type AdvisorySource = Pick<MotTestRow, 'id' | 'date' | 'result' | 'defects'>;

function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Identifies an advisory on one line without its test's ID, which differs between accounts. */
export function formatAdvisory({ date, result }: AdvisorySource, text: string): string {
  return `${date} ${result}: ${text}`.replace(/\s+/g, ' ').trim();
}

function toExportRow(record: RecordFields, motTests: AdvisorySource[]): ExportRow {
  const formatFlag = (isSet: boolean) => (isSet ? 'Yes' : 'No');
  const isFill = isFuelCategory(record.category);
  const advisories = record.fixedAdvisories.flatMap(({ motTestId, text }) =>
    motTests.filter(({ id }) => id === motTestId).map((motTest) => formatAdvisory(motTest, text)),
  );

  return {
    Date: record.date,
    Type: CATEGORY_LABELS[record.category],
    Mileage: record.mileage,
    'Cost (£)': record.costGbpPence === null ? null : (record.costGbpPence / 100).toFixed(2),
    Garage: record.garage,
    'Work items': record.workItems.map((workItem) => WORK_ITEM_LABELS[workItem]).join('; '),
    Litres: record.litres,
    kWh: record.kwh,
    'Full tank': isFill ? formatFlag(record.isFullTank) : null,
    'Missed fill': isFill ? formatFlag(record.hasMissedFill) : null,
    'Advisories fixed': advisories.join('\n'),
    Notes: record.notes,
  };
}

export function buildRecordsCsv(records: RecordFields[], motTests: AdvisorySource[]): string {
  const rows = records.map((record) => toExportRow(record, motTests));
  return stringify(rows, {
    // Without a BOM, Excel reads UTF-8 as Windows-1252.
    bom: true,
    header: true,
    columns: [...EXPORT_HEADERS],
    record_delimiter: 'windows',
    // A spreadsheet that splits on another delimiter would otherwise start a new cell inside the text.
    quoted_match: /[\r\n\t;|]/,
    cast: { string: escapeFormula },
  });
}
