import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDaysToDate } from '../common';
import { calculateEconomy, LITRES_PER_UK_GALLON } from './economy';

const PETROL = { category: 'fuel', isPlugInHybrid: false };
const TEN_GALLONS = 10 * LITRES_PER_UK_GALLON;

/** One fill a week, each of ten gallons unless overridden, so 400 miles is 40 mpg. */
function buildFills(overridesList) {
  return overridesList.map((overrides, index) => ({
    id: `fill-${index}`,
    date: addDaysToDate('2026-01-01', 7 * index),
    quantity: TEN_GALLONS,
    costGbpPence: 6_000,
    isFullTank: true,
    hasMissedFill: false,
    ...overrides,
  }));
}

function buildFullFills(mileages) {
  return buildFills(mileages.map((mileage) => ({ mileage })));
}

it('gives 35.6 mpg for 421 miles on 53.8 litres', () => {
  const fills = buildFills([{ mileage: 213_848 }, { mileage: 214_269, quantity: 53.8 }]);

  expect(calculateEconomy(fills, PETROL).average).toBe(35.6);
});

it('gives miles per kWh for charges', () => {
  const fills = buildFills([{ mileage: 1_000 }, { mileage: 1_190, quantity: 50 }]);

  expect(calculateEconomy(fills, { ...PETROL, category: 'charging' }).average).toBe(3.8);
});

it('has no average before the second full fill', () => {
  const fills = buildFills([{ mileage: 1_000 }, { mileage: 1_400, isFullTank: false }]);

  expect(calculateEconomy(fills, PETROL).average).toBeNull();
});

it.each([
  ['a partial fill', { mileage: 1_500, isFullTank: false }],
  ['a fill with no mileage', { mileage: null }],
])('counts %s toward the next full fill', (_name, middleFill) => {
  const fills = buildFills([{ mileage: 1_000 }, middleFill, { mileage: 1_800 }]);

  expect(calculateEconomy(fills, PETROL).recentIntervals).toMatchObject([{ economy: 40 }]);
});

it('excludes an interval that has a missed fill', () => {
  const fills = buildFills([{ mileage: 1_000 }, { mileage: 1_800, hasMissedFill: true }, { mileage: 2_200 }]);

  expect(calculateEconomy(fills, PETROL)).toMatchObject({ average: 40, distanceMiles: 400 });
});

it('excludes the interval around a fill with no quantity as missed', () => {
  const fills = buildFills([{ mileage: 1_000 }, { mileage: 1_200, quantity: null }, { mileage: 1_600 }]);

  expect(calculateEconomy(fills, PETROL).recentIntervals).toMatchObject([
    { distanceMiles: 600, status: 'missedFill' },
  ]);
});

it('excludes a fill with no quantity from the average unit price', () => {
  const fills = buildFills([
    { mileage: 1_000, quantity: 40 },
    { mileage: 1_400, quantity: null },
  ]);

  expect(calculateEconomy(fills, PETROL).averageUnitPricePence).toBe(150);
});

it.each([
  ['an unflagged gap of 12,201 miles', [1_000, 1_400, 13_601, 14_001]],
  ['both intervals beside a mistyped mileage', [1_000, 1_400, 18_000, 2_200, 2_600]],
  ['an interval of twice the usual economy', [1_000, 1_400, 1_800, 2_600, 3_000, 3_400]],
])('excludes %s', (_name, mileages) => {
  expect(calculateEconomy(buildFullFills(mileages), PETROL).average).toBe(40);
});

it('gives the cost per mile', () => {
  expect(calculateEconomy(buildFullFills([1_000, 1_400]), PETROL).costPerMilePence).toBe(15);
});

describe('properties', () => {
  const legArbitrary = fc.record({
    distanceMiles: fc.integer({ min: 50, max: 600 }),
    mpg: fc.integer({ min: 35, max: 55 }),
    isFullTank: fc.boolean(),
  });

  /** A plausible log that starts and ends with a full fill. */
  const logArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 40 }).map((legs) => {
    let mileage = 10_000;
    const laterFills = legs.map(({ distanceMiles, mpg, isFullTank }, index) => {
      mileage += distanceMiles;
      const quantity = (distanceMiles / mpg) * LITRES_PER_UK_GALLON;
      return { mileage, quantity, isFullTank: isFullTank || index === legs.length - 1 };
    });
    return buildFills([{ mileage: 10_000 }, ...laterFills]);
  });

  it('equals total distance over total fuel', () => {
    fc.assert(
      fc.property(logArbitrary, (fills) => {
        const litres = fills.slice(1).reduce((total, fill) => total + fill.quantity, 0);
        const expectedMpg = ((fills.at(-1).mileage - 10_000) / litres) * LITRES_PER_UK_GALLON;

        expect(Math.abs(calculateEconomy(fills, PETROL).average - expectedMpg)).toBeLessThan(0.051);
      }),
    );
  });

  it('does not depend on the order of entry', () => {
    const shuffledLogArbitrary = logArbitrary.chain((fills) =>
      fc.tuple(fc.constant(fills), fc.shuffledSubarray(fills, { minLength: fills.length })),
    );

    fc.assert(
      fc.property(shuffledLogArbitrary, ([fills, shuffledFills]) => {
        expect(calculateEconomy(shuffledFills, PETROL)).toEqual(calculateEconomy(fills, PETROL));
      }),
    );
  });
});
