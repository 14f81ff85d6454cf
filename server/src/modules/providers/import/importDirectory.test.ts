import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect } from 'vitest';

import { createCustomer } from '../../../../test/bookings';
import { searchProviderNames, searchProviders } from '../../../../test/providers';
import {
  buildPartnersCsv,
  buildStationsCsv,
  importSeedFiles,
  it,
  writeSeedFiles,
} from '../../../../test/seedFiles';
import { importChangedDatasetsJob } from '../jobs';

const PARTNERS = 'partners/partners.csv';
const STATIONS = 'garages/stations.csv';
const POSTCODES = 'postcodes/ONSPD_NOV_2026_UK.csv';
const POSTCODES_CSV = 'pcds,doterm,lat,long\nRG1 1AA,,51.45,-0.95\nRG1 9ZZ,,99.999999,0.000000\n';

describe('the import command', () => {
  it('reports each skipped row with its reason', async ({ context }) => {
    const output = await importSeedFiles(context, { [POSTCODES]: POSTCODES_CSV });

    expect(output).toContain(`${POSTCODES}: 1 loaded, 1 skipped\n  1 skipped: no position in the UK (row 3)`);
  });

  it('changes nothing when it runs twice', async ({ context }) => {
    await importSeedFiles(context, { [POSTCODES]: POSTCODES_CSV, [PARTNERS]: buildPartnersCsv({}) });
    const [garage] = await searchProviders(context, 'kind=garage');

    await importSeedFiles(context, {});

    expect(await searchProviders(context, 'kind=garage')).toEqual([garage]);
  });

  it('updates a provider under the same ID', async ({ context }) => {
    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });
    const [{ id }] = await searchProviders(context, 'kind=garage');

    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({ name: 'Renamed' }) });

    expect(await searchProviders(context, 'kind=garage')).toMatchObject([{ id, name: 'Renamed' }]);
  });

  it('unlists a provider that the file no longer has', async ({ context }) => {
    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}, { id: 'G2', name: 'Removed' }) });

    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });

    expect(await searchProviderNames(context, 'kind=garage')).toEqual(['Calder Motors']);
  });

  it('preserves the bookings of an unlisted garage', async ({ context }) => {
    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });
    const [garage] = await searchProviders(context, 'kind=garage');
    const customer = await createCustomer(context, garage.id);
    await customer.requestBooking();

    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv() });

    expect(await customer.listBookings()).toMatchObject([
      { state: 'requested', provider: { name: 'Calder Motors' } },
    ]);
  });

  it('loads only the first of two rows with one ID', async ({ context }) => {
    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}, { name: 'Duplicate' }) });

    expect(await searchProviderNames(context, 'kind=garage')).toEqual(['Calder Motors']);
  });

  it('preserves a dataset whose files are absent', async ({ context }) => {
    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });
    await rm(join(context.config.dataDirectory, PARTNERS));

    await importSeedFiles(context, { [POSTCODES]: POSTCODES_CSV });

    expect(await searchProviderNames(context, 'kind=garage')).toEqual(['Calder Motors']);
  });

  it('fails when no file is in a subdirectory that it reads', async ({ context }) => {
    const result = importSeedFiles(context, { 'stations.csv': buildStationsCsv({}) });

    await expect(result).rejects.toThrow('No seed file');
  });

  it.for([
    ['lacks a column', { [STATIONS]: 'Site_Number,Postcode\nS1,RG1 1AA\n' }, 'Trading_Name, Class_4'],
    ['has no rows', { [STATIONS]: buildStationsCsv() }, 'No row could be loaded'],
    ['is truncated JSON', { 'charging/locations.json': '[{"id": "1"' }, 'locations.json'],
  ])('rolls back every dataset when a later file %s', async ([, badFiles, expectedMessage], { context }) => {
    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });

    const result = importSeedFiles(context, {
      [PARTNERS]: buildPartnersCsv({ name: 'Renamed' }),
      ...badFiles,
    });

    await expect(result).rejects.toThrow(expectedMessage);
    expect(await searchProviderNames(context, 'kind=garage')).toEqual(['Calder Motors']);
  });
});

describe('the worker', () => {
  it('imports a file that has changed', async ({ context }) => {
    await importSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });
    await writeSeedFiles(context, { [PARTNERS]: buildPartnersCsv({ name: 'Renamed' }) });

    await importChangedDatasetsJob.run(context);

    expect(await searchProviderNames(context, 'kind=garage')).toEqual(['Renamed']);
  });

  it('does not read a file that is unchanged', async ({ context }) => {
    await writeSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });

    await importChangedDatasetsJob.run(context);
    await importChangedDatasetsJob.run(context);

    expect(context.logLines.filter((line) => line.includes('Reading partners/'))).toHaveLength(1);
  });

  it('waits for a file that is still being written', async ({ context }) => {
    await writeSeedFiles(context, { [PARTNERS]: buildPartnersCsv({}) });
    context.clock.advanceMinutes(-1);

    await importChangedDatasetsJob.run(context);

    expect(await searchProviders(context, 'kind=garage')).toEqual([]);
  });

  it('imports the other datasets when one fails', async ({ context }) => {
    await writeSeedFiles(context, { [PARTNERS]: 'not a CSV file', [STATIONS]: buildStationsCsv({}) });

    await importChangedDatasetsJob.run(context);

    expect(await searchProviderNames(context, 'kind=garage')).toEqual(['JB MOT Centre Ltd']);
  });

  it('moves MOT stations to their exact positions when the postcodes arrive', async ({ context }) => {
    await importSeedFiles(context, { [STATIONS]: buildStationsCsv({}) });
    await writeSeedFiles(context, { [POSTCODES]: POSTCODES_CSV });

    await importChangedDatasetsJob.run(context);

    expect(await searchProviders(context, 'kind=garage')).toMatchObject([
      { lat: 51.45, lng: -0.95, isPositionApproximate: false },
    ]);
  });
});
