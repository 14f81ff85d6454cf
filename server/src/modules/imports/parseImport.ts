import type { IsoDate } from '@tickover/contracts/common';
import type {
  ImportOptions,
  ImportPreview,
  ImportProblem,
  ImportSettings,
} from '@tickover/contracts/imports';

import { parseFlag } from '../../utils/parseFlag';
import { formatAdvisory, type AdvisorySource } from '../exports/recordsCsv';
import type { RecordFields } from '../records/mappers';
import { normalizeVehicleName } from './detectSettings';
import { readRecord, type RecordContext } from './readRecord';
import { resolveSettings } from './resolveSettings';
import { RowReader } from './RowReader';
import { mapColumns } from './table/mapColumns';
import { readTable } from './table/readTable';
import { isFuelLog, listFieldCells, shortenCell, type MappedTable } from './table/table';

interface VehicleFacts {
  today: IsoDate;
  motTests: AdvisorySource[];
}

export interface ParsedImport extends Pick<ImportPreview, 'format' | 'columns' | 'questions' | 'problems'> {
  /** Oldest first. */
  records: RecordFields[];
}

function buildRecordContext(
  table: MappedTable,
  settings: ImportSettings,
  facts: VehicleFacts,
): RecordContext {
  const advisoryEntries = facts.motTests.flatMap((motTest) =>
    motTest.defects.map(
      ({ text }) => [formatAdvisory(motTest, text), { motTestId: motTest.id, text }] as const,
    ),
  );
  return {
    settings,
    today: facts.today,
    isOwnExport: table.format === 'tickover',
    isFuelLog: isFuelLog(table),
    isFullByDefault: !listFieldCells(table, 'isFullTank').some(
      (text) => parseFlag(text) ?? /^full/i.test(text),
    ),
    advisoriesByLabel: new Map(advisoryEntries),
  };
}

/** Keeps the order of the records of one date, in a file that is oldest first or newest first. */
function sortOldestFirst(records: RecordFields[]): RecordFields[] {
  const isNewestFirst = (records.at(0)?.date ?? '') > (records.at(-1)?.date ?? '');
  return (isNewestFirst ? records.toReversed() : records).toSorted((first, second) =>
    first.date.localeCompare(second.date),
  );
}

function describeColumns({ headers, fields, rows }: MappedTable): ImportPreview['columns'] {
  return fields.map((field, index) => ({
    header: shortenCell(headers[index] ?? ''),
    example: shortenCell(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    field,
  }));
}

/** Reads an owner's CSV file. Throws an ApiError when the file as a whole cannot be read. */
export function parseImport(content: Buffer, options: ImportOptions, facts: VehicleFacts): ParsedImport {
  const unmappedTable = readTable(content);
  const proposedFields = mapColumns(unmappedTable, options.columns);
  const { settings, questions } = resolveSettings({ ...unmappedTable, fields: proposedFields }, options);
  const fields = proposedFields.map((field) => (field === 'cost' ? settings.priceField : field));
  const table = { ...unmappedTable, fields };
  const context = buildRecordContext(table, settings, facts);
  const selectedVehicleName = normalizeVehicleName(settings.vehicleName);

  const records: RecordFields[] = [];
  const problems: ImportProblem[] = [];
  for (const row of table.rows) {
    const vehicleName = row.cells[fields.indexOf('vehicleName')];
    if (vehicleName && normalizeVehicleName(vehicleName) !== selectedVehicleName) continue;

    const reader = new RowReader(row, fields);
    const record = readRecord(reader, context);
    if (record) records.push(record);
    // A row with amounts in several category columns is read once for each.
    if (reader.problem && problems.at(-1)?.rowNumber !== row.rowNumber) problems.push(reader.problem);
  }

  return {
    format: table.format,
    columns: describeColumns(table),
    questions,
    problems,
    records: sortOldestFirst(records),
  };
}
