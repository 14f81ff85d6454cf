import { GAUGE_PIDS, type ObdReading, type ObdStatistics } from './schemas';

/** A 12 V battery reaches this only while an alternator or a hybrid's converter charges it. */
export const MIN_CHARGING_VOLTAGE = 13.2;
export const MIN_WARM_COOLANT_TEMPERATURE_C = 70;
const MAX_IDLE_RPM = 1_200;

type Sample = Partial<Record<keyof typeof GAUGE_PIDS, number>>;

/** Groups readings by instant, oldest first. */
function groupSamples(readings: ObdReading[]): Sample[] {
  const valuesByTime = new Map<number, Record<string, number>>();
  for (const { pid, value, t } of readings) {
    const timeMs = Date.parse(t);
    valuesByTime.set(timeMs, { ...valuesByTime.get(timeMs), [pid]: value });
  }
  return [...valuesByTime]
    .sort(([firstTimeMs], [secondTimeMs]) => firstTimeMs - secondTimeMs)
    .map(([, values]) => ({
      rpm: values[GAUGE_PIDS.rpm],
      speed: values[GAUGE_PIDS.speed],
      coolant: values[GAUGE_PIDS.coolant],
      voltage: values[GAUGE_PIDS.voltage],
    }));
}

function listSortedValues(samples: Sample[], gauge: keyof Sample): number[] {
  return samples.flatMap((sample) => sample[gauge] ?? []).sort((first, second) => first - second);
}

function getMedian(samples: Sample[], gauge: keyof Sample): number | null {
  const values = listSortedValues(samples, gauge);
  return values[Math.floor(values.length / 2)] ?? null;
}

function isRunning({ rpm = 0 }: Sample): boolean {
  return rpm > 0;
}

function isResting({ rpm, voltage = 0 }: Sample): boolean {
  return rpm === 0 && voltage < MIN_CHARGING_VOLTAGE;
}

function isWarmIdle({ rpm = 0, speed, coolant = 0 }: Sample): boolean {
  return speed === 0 && rpm <= MAX_IDLE_RPM && coolant >= MIN_WARM_COOLANT_TEMPERATURE_C;
}

/** Returns the figures that are comparable between sessions. */
export function calculateStatistics(readings: ObdReading[]): ObdStatistics {
  const samples = groupSamples(readings);
  const runningSamples = samples.filter(isRunning);
  // Surface charge raises the voltage after the engine has run, so later stops are not resting samples.
  const startIndex = samples.findIndex(isRunning);
  const samplesBeforeStart = startIndex === -1 ? samples : samples.slice(0, startIndex);

  return {
    restingVoltage: getMedian(samplesBeforeStart.filter(isResting), 'voltage'),
    chargingVoltage: getMedian(runningSamples, 'voltage'),
    maxCoolantTemperatureC: listSortedValues(samples, 'coolant').at(-1) ?? null,
    warmIdleRpm: getMedian(runningSamples.filter(isWarmIdle), 'rpm'),
  };
}
