import type { Gearbox } from '@tickover/contracts/market';
import type { BodyStyle, FuelType } from '@tickover/contracts/vehicles';
import type { DealerRow } from '@tickover/server/modules/market/tables';

type CatalogueModel = [
  make: string,
  model: string,
  variant: string,
  body: BodyStyle,
  fuel: FuelType,
  gearbox: Gearbox,
  engineCc: number | null,
  newPricePounds: number,
  firstYear: number,
];

/** Each variant was sold for at least four years from `firstYear`. */
export const MODELS: CatalogueModel[] = [
  ['Ford', 'Fiesta', '1.0 EcoBoost Titanium', 'hatchback', 'petrol', 'manual', 998, 19_500, 2017],
  ['Ford', 'Focus', '1.5 TDCi Zetec', 'estate', 'diesel', 'manual', 1499, 22_000, 2015],
  ['Ford', 'Puma', '1.0 EcoBoost ST-Line', 'suv', 'petrol', 'manual', 999, 26_000, 2020],
  ['Ford', 'Transit Custom', '2.0 EcoBlue Limited', 'van', 'diesel', 'manual', 1995, 34_000, 2019],
  ['Volkswagen', 'Golf', '1.5 TSI Life', 'hatchback', 'petrol', 'manual', 1498, 27_000, 2020],
  ['Volkswagen', 'Polo', '1.2 TSI SE', 'hatchback', 'petrol', 'manual', 1197, 17_000, 2014],
  ['Volkswagen', 'Tiguan', '2.0 TDI R-Line DSG', 'suv', 'diesel', 'automatic', 1968, 39_000, 2019],
  ['Vauxhall', 'Corsa', '1.4 SRi', 'hatchback', 'petrol', 'manual', 1398, 14_000, 2015],
  ['Vauxhall', 'Astra', '1.2 Turbo GS', 'hatchback', 'petrol', 'automatic', 1199, 28_000, 2022],
  ['BMW', '3 Series', '320d M Sport', 'saloon', 'diesel', 'automatic', 1995, 42_000, 2019],
  ['BMW', '1 Series', '118i Sport', 'hatchback', 'petrol', 'manual', 1499, 29_000, 2020],
  ['Audi', 'A3', '35 TFSI S line', 'hatchback', 'petrol', 'automatic', 1498, 33_000, 2020],
  ['Audi', 'A4', 'Avant 2.0 TDI Sport', 'estate', 'diesel', 'automatic', 1968, 37_000, 2015],
  ['Mercedes-Benz', 'C-Class', 'C300e AMG Line', 'saloon', 'hybrid', 'automatic', 1999, 49_000, 2022],
  ['Toyota', 'Yaris', '1.5 Hybrid Design', 'hatchback', 'hybrid', 'automatic', 1490, 25_000, 2021],
  ['Toyota', 'Corolla', '1.8 Hybrid Icon', 'estate', 'hybrid', 'automatic', 1798, 32_000, 2019],
  ['Nissan', 'Qashqai', '1.3 DIG-T N-Connecta', 'suv', 'petrol', 'manual', 1332, 29_000, 2019],
  ['Nissan', 'Leaf', '40kWh Tekna', 'hatchback', 'electric', 'automatic', null, 21_000, 2019],
  ['Kia', 'Sportage', '1.6 T-GDi GT-Line', 'suv', 'hybrid', 'automatic', 1598, 37_000, 2022],
  ['Hyundai', 'Kona', '64kWh Premium', 'suv', 'electric', 'automatic', null, 29_000, 2019],
  ['Skoda', 'Octavia', '2.0 TDI SE L', 'estate', 'diesel', 'manual', 1968, 30_000, 2018],
  ['Tesla', 'Model 3', 'Long Range AWD', 'saloon', 'electric', 'automatic', null, 39_000, 2020],
  ['Volvo', 'XC60', '2.0 D4 Momentum', 'suv', 'diesel', 'automatic', 1969, 46_000, 2017],
  ['MINI', 'Hatch', '1.5 Cooper Classic', 'hatchback', 'petrol', 'manual', 1499, 23_000, 2019],
  ['Honda', 'CR-V', '2.0 i-MMD SR', 'suv', 'hybrid', 'automatic', 1993, 40_000, 2019],
];

/** Few per shape, because each pair of shape and colour is rendered in three scenes. */
export const COLOURS: Record<BodyStyle, string[]> = {
  hatchback: ['Red', 'Blue', 'White', 'Grey'],
  suv: ['Orange', 'Black', 'Green'],
  saloon: ['Navy', 'White'],
  estate: ['Silver', 'Maroon'],
  van: ['White'],
};

/** Invented businesses, with phone numbers from Ofcom's ranges for drama. */
export const DEALERS: DealerRow[] = [
  {
    id: 'kennet',
    name: 'Kennet Motor Company',
    phone: '0118 496 0142',
    address: '14 Wharf Road, Reading',
    postcode: 'RG2 0AU',
  },
  {
    id: 'irwell',
    name: 'Irwell Car Centre',
    phone: '0161 496 0377',
    address: '82 Foundry Lane, Manchester',
    postcode: 'M15 4PS',
  },
  {
    id: 'avonside',
    name: 'Avonside Autos',
    phone: '0117 496 0821',
    address: '5 Dock Approach, Bristol',
    postcode: 'BS3 2LD',
  },
  {
    id: 'aire-valley',
    name: 'Aire Valley Cars',
    phone: '0113 496 0555',
    address: '210 Mill Road, Leeds',
    postcode: 'LS10 1AB',
  },
  {
    id: 'lea-bridge',
    name: 'Lea Bridge Motors',
    phone: '020 7946 0618',
    address: '37 Marsh Way, London',
    postcode: 'E10 7QL',
  },
].map((dealer) => ({ ...dealer, email: `sales@${dealer.id}.example` }));

export const DESCRIPTIONS = [
  'One owner from new, with a full service history and both keys. Air conditioning, cruise control and rear parking sensors.',
  'A tidy example that came to us in part-exchange. Just serviced, with new front brake pads and four good tyres.',
  'Two owners and serviced on time every year. Bluetooth, DAB radio and alloy wheels. A few small stone chips on the bonnet.',
];
