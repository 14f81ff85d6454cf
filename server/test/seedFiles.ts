import { mkdir, mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { importDirectory } from '../src/modules/providers/import/importDirectory';
import { it as baseIt } from './fixtures';
import type { TestContext } from './testContext';

/** The API tests' `it`, with an empty data directory for each test. */
export const it = baseIt.extend({
  configOverrides: async ({}, provide) => {
    const dataDirectory = await mkdtemp(join(tmpdir(), 'tickover-seed-'));
    await provide({ dataDirectory });
    await rm(dataDirectory, { recursive: true });
  },
});

/** One CSV row for each of `overrides`, with the values of `defaults` that it does not replace. */
export function buildCsv(defaults: object, ...overrides: object[]): string {
  const rows = overrides.map((override) => ({ ...defaults, ...override }));
  return stringify(rows, { header: true, columns: Object.keys(Object.assign({}, defaults, ...overrides)) });
}

export function buildPartnersCsv(...overrides: object[]): string {
  const partner = {
    id: 'G1',
    kind: 'garage',
    name: 'Calder Motors',
    address: '1 Mill Lane, Reading',
    postcode: 'RG1 1AA',
    phone: '01632 960001',
    booking_email: 'calder@example.com',
    mot: '45',
    monday: '08:00-17:30',
  };
  return buildCsv(partner, ...overrides);
}

export function buildStationsCsv(...overrides: object[]): string {
  const station = {
    Site_Number: 'S001',
    Trading_Name: 'JB MOT CENTRE LTD',
    Address1: 'UNIT 4A MILL LANE',
    Town: 'READING',
    Postcode: 'RG1 1AA',
    Phone: '02079460001',
    Class_4: 'Y',
  };
  return buildCsv(station, ...overrides);
}

/** Dates each file a minute before the test's clock. */
export async function writeSeedFiles(
  context: TestContext,
  files: Record<string, string | Buffer>,
): Promise<void> {
  const modifiedAt = new Date(context.clock.now().getTime() - 60_000);
  for (const [name, content] of Object.entries(files)) {
    const path = join(context.config.dataDirectory, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
    await utimes(path, modifiedAt, modifiedAt);
  }
}

/** Runs the import command's work on `files`, and returns what it prints. */
export async function importSeedFiles(
  context: TestContext,
  files: Record<string, string | Buffer>,
): Promise<string> {
  await writeSeedFiles(context, files);
  const lines: string[] = [];
  await importDirectory(context, (line) => lines.push(line));
  return lines.join('\n');
}
