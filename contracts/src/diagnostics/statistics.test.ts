import { expect, it } from 'vitest';

import { GAUGE_PIDS } from './schemas';
import { calculateStatistics } from './statistics';

function buildReadings(...samples) {
  return samples.flatMap((sample, index) =>
    Object.entries(sample).map(([gauge, value]) => ({
      pid: GAUGE_PIDS[gauge],
      value,
      t: new Date(index * 1_000).toISOString(),
    })),
  );
}

it('takes restingVoltage only from before the engine starts', () => {
  const readings = buildReadings(
    { rpm: 0, voltage: 12.4 },
    { rpm: 800, voltage: 14.2 },
    { rpm: 0, voltage: 12.9 },
  );

  expect(calculateStatistics(readings).restingVoltage).toBe(12.4);
});

it('has no restingVoltage for a hybrid that charges with its engine off', () => {
  expect(calculateStatistics(buildReadings({ rpm: 0, voltage: 14.4 })).restingVoltage).toBeNull();
});

it('excludes the cranking dip from chargingVoltage', () => {
  const readings = buildReadings(
    { rpm: 200, voltage: 9.8 },
    { rpm: 900, voltage: 14.2 },
    { rpm: 900, voltage: 14.3 },
  );

  expect(calculateStatistics(readings).chargingVoltage).toBe(14.2);
});

it('takes warmIdleRpm only from a warm, stationary engine', () => {
  const readings = buildReadings(
    { rpm: 1_150, speed: 0, coolant: 20 },
    { rpm: 1_100, speed: 30, coolant: 90 },
    { rpm: 780, speed: 0, coolant: 90 },
  );

  expect(calculateStatistics(readings).warmIdleRpm).toBe(780);
});

it('returns the highest coolant temperature', () => {
  const readings = buildReadings({ coolant: 9 }, { coolant: 101 }, { coolant: 88 });

  expect(calculateStatistics(readings).maxCoolantTemperatureC).toBe(101);
});
