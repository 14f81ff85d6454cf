import { describe, expect } from 'vitest';

import { searchProviderNames, searchProviders } from '../../../../test/providers';
import {
  buildCsv,
  buildPartnersCsv,
  buildStationsCsv,
  importSeedFiles,
  it,
} from '../../../../test/seedFiles';
import { providers } from '../tables';

async function importProvider(context, fileName, content) {
  await importSeedFiles(context, { [fileName]: content });
  const [provider] = await context.database.select().from(providers);
  return provider;
}

describe('MOT stations', () => {
  const FILE_NAME = 'garages/stations.csv';

  it('lists a station at the centre of its district, in display case', async ({ context }) => {
    await importSeedFiles(context, { [FILE_NAME]: buildStationsCsv({}) });

    expect(await searchProviders(context, 'kind=garage&serviceType=mot&radiusMiles=1')).toMatchObject([
      {
        name: 'JB MOT Centre Ltd',
        address: 'Unit 4A Mill Lane, Reading, RG1 1AA',
        phone: '020 7946 0001',
        isPositionApproximate: true,
        isBookable: false,
      },
    ]);
  });

  it('loads a station whose postcode is mistyped', async ({ context }) => {
    const station = await importProvider(context, FILE_NAME, buildStationsCsv({ Postcode: 'RG1 OAB' }));

    expect(station.address).toBe('Unit 4A Mill Lane, Reading, RG1 0AB');
  });

  it.for([
    [{ Class_4: 'N' }, 'does not test cars'],
    [{ Postcode: 'ZZ1 1AA' }, 'unknown postcode'],
    [{ Trading_Name: '' }, 'Trading_Name is empty'],
  ])('skips a station with %j', async ([override, expectedReason], { context }) => {
    const output = await importSeedFiles(context, {
      [FILE_NAME]: buildStationsCsv({}, { Site_Number: 'S002', ...override }),
    });

    expect(output).toContain(`1 skipped: ${expectedReason}`);
  });

  it('omits a station that is also a partner', async ({ context }) => {
    await importSeedFiles(context, {
      [FILE_NAME]: buildStationsCsv({}, { Site_Number: 'S002', Trading_Name: 'Other' }),
      'partners/partners.csv': buildPartnersCsv({ mot_site_number: 's001' }),
    });

    expect((await searchProviderNames(context, 'kind=garage')).sort()).toEqual(['Calder Motors', 'Other']);
  });
});

describe('Fuel Finder', () => {
  const FILE_NAME = 'fuel/prices.csv';
  const FORECOURT = {
    'forecourts.node_id': 'a1',
    'forecourts.trading_name': 'MILL LANE FUELS',
    'forecourts.location.city': 'READING',
    'forecourts.location.postcode': 'RG1 1AA',
    'forecourts.location.latitude': '51.4500000',
    'forecourts.location.longitude': '-0.9500000',
    'forecourts.fuel_price.E10': '139.9000',
    'forecourts.price_submission_timestamp.E10':
      'Thu Jan 07 2027 14:27:11 GMT+0000 (Coordinated Universal Time)',
    'forecourts.fuel_price.B7S': '',
  };
  const importForecourt = (context, override) =>
    importProvider(context, FILE_NAME, buildCsv(FORECOURT, override));

  it.for(['126.7000', "'0126.7000", '1.267', '126,7', '126.7p', '£1.267'])(
    'reads the price %s as 126.7p',
    async (text, { context }) => {
      const forecourt = await importForecourt(context, { 'forecourts.fuel_price.E10': text });

      expect(forecourt.fuelPrices).toEqual([
        { grade: 'e10', pencePerLitre: 126.7, updatedAt: '2027-01-07T14:27:11.000Z' },
      ]);
    },
  );

  it.for(['0', '999.9', '13.9', 'n/a'])('drops the price %s', async (text, { context }) => {
    const forecourt = await importForecourt(context, { 'forecourts.fuel_price.E10': text });

    expect(forecourt.fuelPrices).toEqual([]);
  });

  it.for(['', '07/01/2027 14:27', '2027-06-01T00:00:00Z'])(
    'drops a price with the timestamp "%s"',
    async (text, { context }) => {
      const forecourt = await importForecourt(context, { 'forecourts.price_submission_timestamp.E10': text });

      expect(forecourt.fuelPrices).toEqual([]);
    },
  );

  it.for([
    ['0', '0'],
    ['-0.95', '51.45'],
    ['52.9', '-1.3'],
  ])('replaces the position %s,%s with that of the postcode', async ([lat, lng], { context }) => {
    const forecourt = await importForecourt(context, {
      'forecourts.location.latitude': lat,
      'forecourts.location.longitude': lng,
    });

    expect(forecourt).toMatchObject({ lat: expect.closeTo(51.46, 1), isPositionApproximate: true });
  });

  it('keeps a position that agrees with the town, although the postcode is far away', async ({ context }) => {
    const forecourt = await importForecourt(context, { 'forecourts.location.postcode': 'NG1 1AA' });

    expect(forecourt).toMatchObject({ lat: 51.45, lng: -0.95 });
  });

  it('skips a forecourt whose position, postcode and town all disagree', async ({ context }) => {
    const forecourt = {
      'forecourts.node_id': 'a2',
      'forecourts.location.postcode': 'NG1 1AA',
      'forecourts.location.city': 'LEEDS',
    };

    const output = await importSeedFiles(context, { [FILE_NAME]: buildCsv(FORECOURT, {}, forecourt) });

    expect(output).toContain('1 skipped: the position is far from the postcode');
  });

  it('skips a forecourt that is temporarily closed', async ({ context }) => {
    const closedForecourt = { 'forecourts.node_id': 'a2', 'forecourts.temporary_closure': 'true' };

    await importSeedFiles(context, { [FILE_NAME]: buildCsv(FORECOURT, {}, closedForecourt) });

    expect(await searchProviders(context, 'kind=fuel')).toHaveLength(1);
  });

  it.for([
    ['06:00:00', [{ opens: '06:00', closes: '24:00' }, null, null, null, null, null, null]],
    ['00:00:00', null],
  ])('reads opening hours from %s to 00:00:00', async ([opens, expectedHours], { context }) => {
    const forecourt = await importForecourt(context, {
      'forecourts.opening_times.usual_days.monday.open_time': opens,
      'forecourts.opening_times.usual_days.monday.close_time': '00:00:00',
    });

    expect(forecourt.openingHours).toEqual(expectedHours);
  });
});

describe('partners', () => {
  const FILE_NAME = 'partners/partners.csv';

  it('reads each service column as a price, a yes or a no', async ({ context }) => {
    const garage = await importProvider(
      context,
      FILE_NAME,
      buildPartnersCsv({ mot: '£54.85', diagnostics: '0.00', tyres: 'No', air_conditioning: 'Yes' }),
    );

    expect(garage.services).toEqual([
      { type: 'mot', priceGbpPence: 5485 },
      { type: 'diagnostics', priceGbpPence: 0 },
      { type: 'airConditioning', priceGbpPence: null },
    ]);
  });

  it.for(['£1,189', '1.189,00', '1 189,00'])('reads the price %s as £1,189', async (mot, { context }) => {
    const garage = await importProvider(context, FILE_NAME, buildPartnersCsv({ mot }));

    expect(garage.services).toEqual([{ type: 'mot', priceGbpPence: 1189_00 }]);
  });

  it.for([
    ['8:30 – 17:00', { opens: '08:30', closes: '17:00' }],
    ['8am-5:30pm', { opens: '08:00', closes: '17:30' }],
    ['8.30 AM to 12 PM', { opens: '08:30', closes: '12:00' }],
    ['6pm-6am', { opens: '18:00', closes: '06:00' }],
    ['24h', { opens: '00:00', closes: '24:00' }],
    ['18:00-06:00', { opens: '18:00', closes: '06:00' }],
  ])('reads the hours %s', async ([monday, expectedPeriod], { context }) => {
    const garage = await importProvider(context, FILE_NAME, buildPartnersCsv({ monday }));

    expect(garage.openingHours[0]).toEqual(expectedPeriod);
  });

  it('lists mobile recovery above the nationwide services', async ({ context }) => {
    await importSeedFiles(context, {
      [FILE_NAME]: buildPartnersCsv({ kind: 'Recovery', name: 'Calder Recovery', booking_email: '' }),
    });

    expect(await searchProviderNames(context, 'kind=recovery')).toEqual([
      'Calder Recovery',
      'AA',
      'RAC',
      'Green Flag',
    ]);
  });

  it.for([
    [{ kind: 'valet' }, 'kind is not'],
    [{ phone: '960001' }, 'phone is not'],
    [{ booking_email: 'calder' }, 'booking_email is not'],
    [{ monday: 'closed' }, 'booking_email needs'],
    [{ monday: '8:00-5:30' }, 'monday is not'],
    [{ mot: 'cheap' }, 'mot is not'],
    [{ mot: '1.189' }, 'mot is not'],
    [{ mot: '-45' }, 'mot is not'],
  ])('skips a partner with %j', async ([override, expectedReason], { context }) => {
    const output = await importSeedFiles(context, {
      [FILE_NAME]: buildPartnersCsv({}, { id: 'G2', ...override }),
    });

    expect(output).toContain(`1 skipped: ${expectedReason}`);
  });
});
