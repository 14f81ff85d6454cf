import { hash } from 'node:crypto';

import type {
  Connector,
  FuelGrade,
  GarageService,
  OpeningHours,
  ProviderKind,
} from '@tickover/contracts/providers';
import { districtCentres, type DistrictCentre } from '@tickover/server/modules/postcodes/districts';
import type { ProviderValues } from '@tickover/server/modules/providers/tables';

const MS_PER_HOUR = 3_600_000;

const STREETS = [
  'Station Road',
  'London Road',
  'Mill Lane',
  'Bridge Street',
  'Church Road',
  'Victoria Road',
  'Park Lane',
  'Forge Way',
  'Canal Street',
  'Queens Road',
  'Abbey Road',
  'Market Street',
  'Windmill Lane',
] as const;
const SURNAMES = [
  'Ashworth',
  'Bramley',
  'Calder',
  'Dhillon',
  'Ellwood',
  'Fairbrother',
  'Gilchrist',
  'Hartnell',
  'Iqbal',
  'Kerrigan',
  'Lockyer',
  'Marwood',
  'Okafor',
  'Pritchard',
  'Rennie',
  'Thackray',
  'Whitlock',
] as const;
const GARAGE_SUFFIXES = ['Motors', 'Autocare', '& Sons', 'MOT Centre', 'Garage', 'Auto Repairs'] as const;
const RECOVERY_SUFFIXES = ['Recovery', 'Roadside Rescue', 'Mobile Mechanics', 'Breakdown'] as const;
const FORECOURT_SUFFIXES = ['Fuels', 'Services', 'Forecourt'] as const;
const FUEL_BRANDS = ['Beacon', 'Northway', 'Kestrel', 'Meridian'] as const;
const CHARGING_SITES = ['Car Park', 'Retail Park', 'Charging Hub', 'Leisure Centre'] as const;
const CHARGING_NETWORKS = ['Amperly', 'Voltway', 'Plugside'] as const;
const EXTRA_PENCE_BY_GRADE: [FuelGrade, number][] = [
  ['e10', 0],
  ['e5', 14],
  ['diesel', 9],
  ['premiumDiesel', 24],
];
/** One in eight is stale. */
const PRICE_AGES_HOURS = [0.5, 1, 2, 5, 9, 27, 52, 620] as const;

const WORKDAY = { opens: '08:00', closes: '17:30' };
const GARAGE_HOURS: OpeningHours = [
  WORKDAY,
  WORKDAY,
  WORKDAY,
  WORKDAY,
  WORKDAY,
  { opens: '08:30', closes: '12:30' },
  null,
];
const ALWAYS_OPEN: OpeningHours = GARAGE_HOURS.map(() => ({ opens: '00:00', closes: '24:00' }));

const SLOW: Connector = { type: 'type2', powerKw: 7, count: 6, pencePerKwh: 48 };
const FAST: Connector = { type: 'type2', powerKw: 22, count: 4, pencePerKwh: 56 };
const RAPID: Connector = { type: 'ccs', powerKw: 50, count: 2, pencePerKwh: 72 };
const ULTRA_RAPID: Connector = { type: 'ccs', powerKw: 150, count: 8, pencePerKwh: 79 };
const CONNECTOR_SETS = [
  [SLOW],
  [FAST, SLOW],
  [RAPID, { ...RAPID, type: 'chademo' }, FAST],
  [ULTRA_RAPID, FAST],
] as const;

/** Makes the same sequence of up to 32 choices for the same `seed`, so the sample directory never changes. */
class Sampler {
  private readonly bytes: Buffer;
  private offset = 0;

  constructor(seed: string) {
    this.bytes = hash('sha512', seed, 'buffer');
  }

  /** From 0 to `limit` - 1. */
  pickInteger(limit: number): number {
    const value = this.bytes.readUInt16BE(this.offset);
    this.offset += 2;
    return value % limit;
  }

  pickItem<Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number] {
    return items[this.pickInteger(items.length)];
  }
}

type KindValues = Partial<ProviderValues> & { name: string };

/** `prefix` is one of the ranges that Ofcom reserves for fiction. */
function pickPhoneNumber(sampler: Sampler, prefix: '01632 960' | '07700 900'): string {
  return prefix + String(sampler.pickInteger(1000)).padStart(3, '0');
}

function buildGarage(sampler: Sampler, { district }: DistrictCentre): KindValues {
  const optionalServices: GarageService[] = [
    { type: 'brakes', priceGbpPence: null },
    { type: 'tyres', priceGbpPence: null },
    { type: 'airConditioning', priceGbpPence: sampler.pickItem([59_00, 69_00, 85_00]) },
  ];
  return {
    name: `${sampler.pickItem(SURNAMES)} ${sampler.pickItem(GARAGE_SUFFIXES)}`,
    phone: pickPhoneNumber(sampler, '01632 960'),
    bookingEmail: sampler.pickInteger(4) === 0 ? null : `garage.${district.toLowerCase()}@example.com`,
    openingHours: GARAGE_HOURS,
    services: [
      { type: 'mot', priceGbpPence: sampler.pickItem([35_00, 39_95, 45_00, 49_00, 54_85]) },
      { type: 'service', priceGbpPence: sampler.pickItem([149_00, 169_00, 189_00, 215_00]) },
      { type: 'diagnostics', priceGbpPence: sampler.pickItem([45_00, 55_00, 65_00]) },
      { type: 'repair', priceGbpPence: null },
      ...optionalServices.filter(() => sampler.pickInteger(3) > 0),
    ],
  };
}

function buildForecourt(sampler: Sampler, namePrefix: string, now: Date): KindValues {
  const wholePence = 132 + sampler.pickInteger(14);
  const updatedAt = new Date(now.getTime() - sampler.pickItem(PRICE_AGES_HOURS) * MS_PER_HOUR).toISOString();
  return {
    name: `${namePrefix} ${sampler.pickItem(FORECOURT_SUFFIXES)}`,
    brand: sampler.pickItem(FUEL_BRANDS),
    phone: pickPhoneNumber(sampler, '01632 960'),
    fuelPrices: EXTRA_PENCE_BY_GRADE.map(([grade, extraPence]) => ({
      grade,
      pencePerLitre: wholePence + extraPence + 0.9,
      updatedAt,
    })),
  };
}

function buildProvider(
  kind: ProviderKind,
  centre: DistrictCentre,
  externalId: string,
  now: Date,
): ProviderValues {
  const sampler = new Sampler(externalId);
  const street = sampler.pickItem(STREETS);
  const valueBuilders: Record<ProviderKind, () => KindValues> = {
    garage: () => buildGarage(sampler, centre),
    fuel: () =>
      buildForecourt(sampler, sampler.pickItem([street, centre.town, sampler.pickItem(SURNAMES)]), now),
    charging: () => ({
      name: `${street} ${sampler.pickItem(CHARGING_SITES)}`,
      brand: sampler.pickItem(CHARGING_NETWORKS),
      connectors: [...sampler.pickItem(CONNECTOR_SETS)],
    }),
    recovery: () => ({
      name: `${sampler.pickItem(SURNAMES)} ${sampler.pickItem(RECOVERY_SUFFIXES)}`,
      phone: pickPhoneNumber(sampler, '07700 900'),
    }),
  };

  return {
    externalId,
    kind,
    address: `${1 + sampler.pickInteger(180)} ${street}, ${centre.town}, ${centre.district}`,
    // Within about a mile of the district's centre.
    lat: centre.lat + (sampler.pickInteger(200) - 100) / 10_000,
    lng: centre.lng + (sampler.pickInteger(320) - 160) / 10_000,
    openingHours: ALWAYS_OPEN,
    ...valueBuilders[kind](),
  };
}

/** One invented provider for each postcode district. Each `setNumber` gives a different set. */
export function buildSampleProviders(kind: ProviderKind, now: Date, setNumber = 1): ProviderValues[] {
  return districtCentres.map((centre) =>
    buildProvider(kind, centre, `${kind}-${centre.district}-${setNumber}`, now),
  );
}
