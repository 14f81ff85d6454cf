import { newObdSessionSchema } from '@tickover/contracts/diagnostics';

import { formatReading } from './formatReading';
import { getVerdict } from './gauges';
import { rankDevices } from './rankDevices';
import { Recorder } from './Recorder';
import { reducePoints } from './reducePoints';

describe('Recorder', () => {
  function recordDrive(durationMs) {
    const recorder = new Recorder(0);
    const values = new Map(Object.entries({ '0C': 2_000, '0D': 50, '05': 90, '42': 14 }));
    for (let timeMs = 0; timeMs <= durationMs; timeMs += 250) recorder.addSample(timeMs, values);
    return recorder.buildRecording(durationMs);
  }

  it.each([6, 120, 600])('builds a session that the server accepts after %d minutes', (minuteCount) => {
    expect(newObdSessionSchema.safeParse(recordDrive(minuteCount * 60_000)).error).toBeUndefined();
  });

  it('spaces the samples of a two-hour drive 32 seconds apart from start to end', () => {
    const timesMs = [...new Set(recordDrive(7_200_000).readings.map(({ t }) => Date.parse(t)))];

    expect(timesMs).toEqual(Array.from({ length: 226 }, (_, index) => index * 32_000));
  });
});

it.each([
  ['coolant', 40, true, 'cold'],
  ['coolant', 89, true, 'normal'],
  ['coolant', 114, true, 'hot'],
  ['coolant', 120, true, 'overheating'],
  ['voltage', 12.6, false, 'good'],
  ['voltage', 12.2, false, 'fair'],
  ['voltage', 11.7, true, 'low'],
  ['voltage', 12.6, true, 'notCharging'],
  ['voltage', 14.2, false, 'charging'],
  ['voltage', 15.8, true, 'overcharging'],
  ['rpm', 3_000, true, null],
])('rates %s=%d with isEngineRunning=%s as %s', (name, value, isEngineRunning, expectedVerdict) => {
  expect(getVerdict(name, value, isEngineRunning)).toBe(expectedVerdict);
});

it.each([
  ['0D', 113, '70 mph'],
  ['0C', 1_840.25, '1,840 rpm'],
  ['1F', 1_834, '31 min'],
  ['42', 12.675, '12.7 V'],
])('formats PID %s value %d as "%s"', (pid, value, expectedText) => {
  expect(formatReading(pid, value)).toBe(expectedText);
});

it("ranks an adapter's name above a printer that shares its service", () => {
  const { adapters } = rankDevices([
    { name: 'MTP-II', hasAdapterService: true },
    { name: 'Studio Buds', hasAdapterService: false },
    { name: 'VEEPEAK', hasAdapterService: false },
  ]);

  expect(adapters.map(({ name }) => name)).toEqual(['VEEPEAK', 'MTP-II']);
});

it('preserves peaks and dips when it reduces points', () => {
  const points = [5, 9, 5, 4, 5, 1, 6, 5].map((value) => ({ value }));

  expect(reducePoints(points, 4).map(({ value }) => value)).toEqual([9, 4, 1, 6]);
});
