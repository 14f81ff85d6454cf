import { hash } from 'node:crypto';

import { addDaysToDate, type IsoDate } from '@tickover/contracts/common';
import type { ServerContext } from '@tickover/server/context';
import { importStock } from '@tickover/server/modules/market/dealerStock/importStock';
import type { StockVehicle } from '@tickover/server/modules/market/dealerStock/stockRow';
import { toUkDate } from '@tickover/server/utils/ukTime';

import { COLOURS, DEALERS, DESCRIPTIONS, MODELS } from './catalogue';
import { renderScene, type Appearance, type SceneName } from './scenes';

const VEHICLES_PER_DEALER = 40;
const ANNUAL_VALUE_RETENTION = 0.885;
const SCENE_ORDERS: SceneName[][] = [
  ['showroom', 'road', 'closeUp'],
  ['road', 'showroom', 'closeUp'],
];

const photoByName = new Map<string, Promise<Buffer>>();

/** The same `seed` gives the same integer below `limit` on every run. */
function getSeededInteger(seed: string, limit: number): number {
  return hash('sha1', seed, 'buffer').readUInt32BE() % limit;
}

function selectItem<Item>(items: Item[], seed: string): Item {
  return items[getSeededInteger(seed, items.length)] as Item;
}

/** Starts rendering the picture, unless another vehicle already has it, and returns its name. */
function preparePhoto(sceneName: SceneName, appearance: Appearance): string {
  const name = `${appearance.bodyStyle}-${appearance.colour}-${sceneName}.jpg`;
  if (!photoByName.has(name)) photoByName.set(name, renderScene(sceneName, appearance));
  return name;
}

function readPhoto(name: string): Promise<Buffer> {
  return photoByName.get(name) ?? Promise.reject(new Error(`Sample photo was not prepared: name=${name}`));
}

function buildStockVehicle(seed: string, today: IsoDate): StockVehicle {
  const [make, model, variant, bodyStyle, fuelType, gearbox, engineCapacityCc, newPricePounds, firstYear] =
    selectItem(MODELS, seed);
  const year = firstYear + getSeededInteger(`${seed}:year`, 4);
  const ageYears = Number(today.slice(0, 4)) - year;
  const annualMileage = 4_500 + getSeededInteger(`${seed}:mileage`, 6_000);
  const valuePounds = newPricePounds * ANNUAL_VALUE_RETENTION ** ageYears * (1.2 - annualMileage / 40_000);
  const colour = selectItem(COLOURS[bodyStyle], `${seed}:colour`);
  const letters = [1, 2, 3, 4].map((index) => selectItem([...'ABCDEFGHJKLMNOPRSTUVWXY'], `${seed}:${index}`));

  return {
    registration: `R${letters[0]}${year % 100}${letters.slice(1).join('')}`,
    make,
    model,
    variant,
    bodyStyle,
    fuelType,
    gearbox,
    engineCapacityCc,
    colour,
    year,
    mileage: ageYears * annualMileage,
    priceGbpPence: (Math.round(valuePounds / 100) * 100 - 5) * 100,
    motDue: addDaysToDate(today, 120 + getSeededInteger(`${seed}:mot`, 240)),
    description: selectItem(DESCRIPTIONS, `${seed}:description`),
    photoNames: selectItem(SCENE_ORDERS, `${seed}:scenes`).map((name) =>
      preparePhoto(name, { bodyStyle, colour }),
    ),
  };
}

export async function createSampleDealerStock(context: ServerContext): Promise<void> {
  const today = toUkDate(context.clock.now());
  for (const dealer of DEALERS) {
    const vehicles = Array.from({ length: VEHICLES_PER_DEALER }, (_, index) =>
      buildStockVehicle(`${dealer.id}:${index}`, today),
    );
    await importStock(context, {
      dealer,
      stock: { vehicles, skippedRegistrations: [], problems: [] },
      readPhoto,
    });
  }
  // Spreads the stock over the last 30 days, so that the latest listings come from every dealer.
  await context.database.execute(`
    update listings set listed_at = listed_at - abs(hashtext(registration) % 720) * interval '1 hour'
    where dealer_id is not null`);
}
