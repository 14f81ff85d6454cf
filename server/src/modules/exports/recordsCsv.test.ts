import { addDaysToDate } from '@tickover/contracts/common';
import { EXPENSE_CATEGORIES, WORK_ITEMS } from '@tickover/contracts/records';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseImport } from '../imports/parseImport';
import { toRecordFields } from '../records/mappers';
import { buildRecordsCsv } from './recordsCsv';

const defects = [{ text: 'Tyre worn, close to the limit (5.2.3 (e))' }, { text: 'Oil leak;\nnot excessive' }];
const motTests = [
  { id: 'failed', date: '2025-03-14', result: 'fail', defects },
  { id: 'passed', date: '2025-03-14', result: 'pass', defects },
];
const advisories = motTests.flatMap(({ id }) => defects.map(({ text }) => ({ motTestId: id, text })));

const specialText = fc.constantFrom(...'=+-@\'",;|\t\r\n £', '\r\n', 'Total', 'n/a', '## Log', '01/02/2024');
const text = fc
  .string({ unit: fc.oneof(specialText, fc.string({ unit: 'grapheme', maxLength: 2 })), maxLength: 6 })
  .map((value) => value.trim());
const quantity = fc.double({ min: 0.01, max: 1_000, noNaN: true });
const commonFields = {
  date: fc.nat(73_000).map((dayCount) => addDaysToDate('1900-01-01', dayCount)),
  mileage: fc.option(fc.nat(2_000_000)),
  costGbpPence: fc.option(fc.nat(100_000_00)),
  garage: text,
  notes: text,
};
const fillFields = { ...commonFields, isFullTank: fc.boolean(), hasMissedFill: fc.boolean() };
const record = fc
  .oneof(
    fc.record({ ...fillFields, category: fc.constant('fuel'), litres: quantity }),
    fc.record({ ...fillFields, category: fc.constant('charging'), kwh: quantity }),
    fc.record({ ...fillFields, category: fc.constantFrom('fuel', 'charging'), costGbpPence: fc.nat(200_00) }),
    fc.record({
      ...commonFields,
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      workItems: fc.shuffledSubarray([...WORK_ITEMS]),
      fixedAdvisories: fc.shuffledSubarray(advisories),
    }),
  )
  .map(toRecordFields);

function importExport(records, importingMotTests) {
  const content = Buffer.from(buildRecordsCsv(records, motTests));
  return parseImport(content, {}, { today: '2027-01-08', motTests: importingMotTests });
}

it('imports again unchanged', () => {
  const sortedRecords = fc
    .array(record, { minLength: 1 })
    .map((records) => records.sort((first, second) => first.date.localeCompare(second.date)));

  fc.assert(
    fc.property(sortedRecords, (records) => {
      const parsed = importExport(records, motTests);

      expect(parsed.records).toEqual(records);
      expect(parsed.questions.filter(({ needsAnswer }) => needsAnswer)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('imports a fixed advisory as a note when the vehicle has no such MOT test', () => {
  const repair = toRecordFields({ category: 'repair', date: '2025-04-01', fixedAdvisories: [advisories[1]] });

  expect(importExport([repair], []).records[0].notes).toBe('2025-03-14 fail: Oil leak; not excessive');
});

it.each(['=1+1', '+44 118 496 0142', '-oil', '@SUM(A1)'])('neutralizes the formula-like text %s', (notes) => {
  const csv = buildRecordsCsv([toRecordFields({ category: 'other', date: '2025-04-01', notes })], []);

  expect(parse(csv, { bom: true, columns: true })[0].Notes).toBe(`'${notes}`);
});
