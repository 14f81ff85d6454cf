import { describe, expect } from 'vitest';

import { searchProviders } from '../../../../../test/providers';
import { importSeedFiles, it } from '../../../../../test/seedFiles';

const OPERATOR = { country_code: 'GB', party_id: 'AMP' };
const CONNECTOR = {
  standard: 'IEC_62196_T2',
  power_type: 'AC_3_PHASE',
  max_voltage: 230,
  max_amperage: 32,
  tariff_ids: ['T1', 'T2'],
};

function buildLocation(overrides = {}) {
  return {
    ...OPERATOR,
    id: 'L1',
    publish: true,
    name: 'Mill Lane Car Park',
    address: '1 Mill Lane',
    city: 'Reading',
    postal_code: 'RG1 1AA',
    country: 'GBR',
    coordinates: { latitude: '51.450000', longitude: '-0.950000' },
    evses: [{ status: 'AVAILABLE', connectors: [CONNECTOR] }],
    ...overrides,
  };
}

function buildTariff(price, overrides = {}) {
  const components = [
    { type: 'FLAT', price: 1 },
    { type: 'ENERGY', price, vat: 20 },
  ];
  return {
    ...OPERATOR,
    id: 'T1',
    currency: 'GBP',
    elements: [{ price_components: components }],
    ...overrides,
  };
}

function importOcpiFiles(context, locations, tariffs = []) {
  return importSeedFiles(context, {
    'charging/locations.json': JSON.stringify(locations),
    'charging/tariffs.json': JSON.stringify(tariffs),
  });
}

async function importConnectors(context, location, tariffs) {
  await importOcpiFiles(context, location, tariffs);
  const [chargePoint] = await searchProviders(context, 'kind=charging');
  return chargePoint.connectors;
}

describe('locations', () => {
  it.for([
    ['one object', buildLocation()],
    ['a list', [buildLocation()]],
    ['a response with a list', { status_code: 1000, data: [buildLocation()] }],
    ['a response with one object', { status_code: 1000, data: buildLocation() }],
  ])('reads a file that holds %s', async ([, content], { context }) => {
    await importOcpiFiles(context, content);

    expect(await searchProviders(context, 'kind=charging')).toMatchObject([
      { name: 'Mill Lane Car Park', address: '1 Mill Lane, Reading, RG1 1AA', lat: 51.45, lng: -0.95 },
    ]);
  });

  it.for([
    [{}, 22],
    [{ max_voltage: 400 }, 22],
    [{ max_voltage: '230', max_amperage: '16' }, 11],
    [{ power_type: 'AC_1_PHASE' }, 7],
    [{ power_type: 'DC', max_voltage: 400, max_amperage: 125 }, 50],
    [{ power_type: 'DC', max_voltage: 920, max_amperage: 500, max_electric_power: 150_000 }, 150],
    [{ max_amperage: 0 }, null],
  ])('derives the power of a connector with %j', async ([override, expectedPowerKw], { context }) => {
    const evses = [{ status: 'AVAILABLE', connectors: [{ ...CONNECTOR, ...override }] }];

    expect(await importConnectors(context, buildLocation({ evses }))).toMatchObject([
      { powerKw: expectedPowerKw },
    ]);
  });

  it('counts identical connectors, except removed ones', async ({ context }) => {
    const evses = ['AVAILABLE', 'CHARGING', 'REMOVED'].map((status) => ({ status, connectors: [CONNECTOR] }));

    expect(await importConnectors(context, buildLocation({ evses }))).toMatchObject([
      { type: 'type2', count: 2 },
    ]);
  });

  it.for([
    [{ publish: false }, 'publish is false'],
    [{ coordinates: { latitude: '-0.95', longitude: '51.45' } }, 'impossible position'],
    [{ evses: [] }, 'no installed connector'],
    [{ city: null }, 'missing or invalid city'],
  ])('skips a location with %j', async ([override, expectedReason], { context }) => {
    const output = await importOcpiFiles(context, [
      buildLocation(),
      buildLocation({ id: 'L2', ...override }),
    ]);

    expect(output).toContain(`1 skipped: ${expectedReason} (row 2)`);
  });
});

it.for([
  ['adds VAT to the energy price', [buildTariff(0.5)], 60],
  [
    'prefers the ad hoc tariff',
    [buildTariff(0.7), buildTariff(0.6, { id: 'T2', type: 'AD_HOC_PAYMENT' })],
    72,
  ],
  ['ignores the tariff of another operator', [buildTariff(0.5, { party_id: 'VLT' })], null],
  ['ignores a tariff in euros', [buildTariff(0.5, { currency: 'EUR' })], null],
  ['ignores an expired tariff', [buildTariff(0.5, { end_date_time: '2026-12-31T23:59:59Z' })], null],
  ['ignores an impossible price', [buildTariff(79)], null],
])('%s', async ([, tariffs, expectedPence], { context }) => {
  expect(await importConnectors(context, buildLocation(), tariffs)).toMatchObject([
    { pencePerKwh: expectedPence },
  ]);
});
