import { isFuelCategory } from '@tickover/contracts/records';

import { hashText } from '../../utils/tokens';
import type { RecordFields } from '../records/mappers';
import type { RecordRow } from '../records/tables';

export function getFingerprint(record: RecordFields): string {
  const { category, date, mileage, costGbpPence, litres, kwh, notes } = record;
  const detail = isFuelCategory(category) ? (litres ?? kwh)?.toFixed(2) : notes.split('\n', 1)[0]?.trim();
  return hashText([category, date, mileage, costGbpPence, detail].join('|'));
}

/** Lists each record under its current fingerprint, and under the one that it was imported with. */
function groupByFingerprint(storedRecords: RecordRow[]): Map<string, RecordRow[]> {
  const groups = new Map<string, RecordRow[]>();
  for (const record of storedRecords) {
    const currentFingerprint = getFingerprint(record);
    for (const fingerprint of new Set([currentFingerprint, record.importFingerprint ?? currentFingerprint])) {
      const group = groups.get(fingerprint) ?? [];
      group.push(record);
      groups.set(fingerprint, group);
    }
  }
  return groups;
}

/** Each stored record cancels one equal row, so two identical rows in a file are both imported, once. */
export function excludeDuplicates(records: RecordFields[], storedRecords: RecordRow[]): RecordFields[] {
  const unmatchedRecords = groupByFingerprint(storedRecords);
  const newRecords: RecordFields[] = [];
  for (const record of records) {
    const storedRecord = unmatchedRecords.get(getFingerprint(record))?.pop();
    if (!storedRecord) newRecords.push(record);
  }
  return newRecords;
}

/** True while any of `storedRecords` came from one of the file's `records`. */
export function hasImportedRecord(records: RecordFields[], storedRecords: RecordRow[]): boolean {
  const importFingerprints = new Set(storedRecords.map(({ importFingerprint }) => importFingerprint));
  return records.some((record) => importFingerprints.has(getFingerprint(record)));
}
