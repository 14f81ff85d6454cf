import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { readCsvRows } from './readCsvRows';

async function readCsv(content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'tickover-csv-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'sites.csv');
  await writeFile(path, content);

  const rows = [];
  const skippedRowNumbers = [];
  const format = { requiredColumns: ['site_id', 'name'], optionalColumns: ['town'] };
  const rowStream = readCsvRows(path, format, (rowNumber) => skippedRowNumbers.push(rowNumber));
  for await (const row of rowStream) rows.push(row);
  return { rows, skippedRowNumbers };
}

it.each([
  ['commas', 'site_id,name\n1,Café\n'],
  ['semicolons and quotes', '"site_id";"name"\r\n"1";"Café"\r\n'],
  ['tabs in UTF-16', Buffer.from('\uFEFFsite_id\tname\r\n1\tCafé\r\n', 'utf16le')],
  ['a byte order mark', '\uFEFFsite_id,name\n1,Café'],
  ['a title and empty rows', 'Our sites\n\nsite_id,name\n,\n1,Café\n\n'],
  ['other spellings and order of columns', 'NAME, Extra, Site ID\nCafé , x, 1\n'],
])('reads a file with %s', async (_description, content) => {
  const { rows } = await readCsv(content);

  expect(rows.map(({ values }) => values)).toEqual([{ site_id: '1', name: 'Café', town: '' }]);
});

it('reports a row with an unquoted separator by its spreadsheet row number', async () => {
  const result = await readCsv('site_id,name\n\n1,Smith, Jones\n');

  expect(result).toEqual({ rows: [], skippedRowNumbers: [3] });
});

it.each([
  ['a missing column', 'site_id,title\n1,A\n', 'sites.csv: the CSV header lacks required columns: name'],
  ['a repeated column', 'site_id,name,Name\n1,A,B\n', 'repeated column: name'],
  ['text that is not UTF-8', Buffer.from('site_id,name\n1,Café\n', 'latin1'), 'row 2 is not UTF-8'],
  ['an unclosed quote', 'site_id,name\n1,"A\n2,B\n', 'Quote Not Closed'],
])('rejects a file with %s', async (_description, content, expectedMessage) => {
  await expect(readCsv(content)).rejects.toThrow(expectedMessage);
});
