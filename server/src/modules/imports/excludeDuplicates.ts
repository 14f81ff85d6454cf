import { isFuelCategory } from '@tickover/contracts/records';

import type { RecordFields } from '../records/mappers';

/** Uses only the title line of the notes, so that adding details to an imported record keeps its identity. */
function getFingerprint({ category, date, mileage, costGbpPence, litres, kwh, notes }: RecordFields): string {
  const detail = isFuelCategory(category) ? (litres ?? kwh)?.toFixed(2) : notes.split('\n', 1)[0]?.trim();
  return [category, date, mileage, costGbpPence, detail].join('|');
}

/** Each stored record cancels one equal row, so two identical rows in a file are both imported, once. */
export function excludeDuplicates(records: RecordFields[], storedRecords: RecordFields[]): RecordFields[] {
  const unmatchedCounts = new Map<string, number>();
  for (const fingerprint of storedRecords.map(getFingerprint)) {
    unmatchedCounts.set(fingerprint, (unmatchedCounts.get(fingerprint) ?? 0) + 1);
  }

  const newRecords: RecordFields[] = [];
  for (const record of records) {
    const fingerprint = getFingerprint(record);
    const unmatchedCount = unmatchedCounts.get(fingerprint) ?? 0;
    if (unmatchedCount === 0) newRecords.push(record);
    else unmatchedCounts.set(fingerprint, unmatchedCount - 1);
  }
  return newRecords;
}
