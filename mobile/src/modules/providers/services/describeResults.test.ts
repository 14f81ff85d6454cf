import { NOW } from '../../../../test/builders';
import { describeResults } from './describeResults';

const PROVIDER = { distanceMiles: 0.62, isOpenNow: true, isBookable: false, services: [], connectors: [] };

function describeProviders(filters, ...overrides) {
  const providers = overrides.map((override) => ({ ...PROVIDER, ...override }));
  return describeResults(providers, { filters, isOriginApproximate: false, now: new Date(NOW) });
}

function buildForecourt(pencePerLitre, updatedAt) {
  return { fuelPrices: [{ grade: 'e10', pencePerLitre, updatedAt }] };
}

it('states the age of a fuel price', () => {
  const [result] = describeProviders({ kind: 'fuel' }, buildForecourt(139.9, '2027-01-08T09:00:00Z'));

  expect(result.subtitle).toBe('0.6 miles · as of 3 hours ago');
});

it('calls the lowest current price cheapest, and never an older, lower one', () => {
  const results = describeProviders(
    { kind: 'fuel' },
    buildForecourt(120.9, '2026-12-18T11:00:00Z'),
    buildForecourt(141.9, NOW),
    buildForecourt(139.9, NOW),
  );

  expect(results.map(({ price }) => price.caption)).toEqual(['Old price', undefined, 'Cheapest']);
});

it('shows the power and price of the chosen connector type', () => {
  const connectors = [
    { type: 'ccs', powerKw: 150, pencePerKwh: 79 },
    { type: 'type2', powerKw: 22, pencePerKwh: 56 },
  ];

  const [result] = describeProviders({ kind: 'charging', connectorType: 'type2' }, { connectors });

  expect(result).toMatchObject({ subtitle: '0.6 miles · up to 22 kW', price: { amount: '56p' } });
});

it('shows the price of the chosen service', () => {
  const services = [
    { type: 'mot', priceGbpPence: 54_85 },
    { type: 'service', priceGbpPence: 189_00 },
  ];

  const [result] = describeProviders({ kind: 'garage', serviceType: 'service' }, { services });

  expect(result.price).toEqual({ amount: '£189', caption: 'Service' });
});

it.each([
  [{ distanceMiles: 9.97 }, '10 miles · call to book'],
  [{ distanceMiles: 14.4 }, '14 miles · call to book'],
  [{ isPositionApproximate: true }, 'About 1 mile · call to book'],
  [{ isOpenNow: false }, '0.6 miles · call to book · closed now'],
])('describes a garage with %j', (override, expectedSubtitle) => {
  expect(describeProviders({ kind: 'garage' }, override)[0].subtitle).toBe(expectedSubtitle);
});
