import { isBitSet } from './bytes';

/** Each list is indexed by bit. Null marks a reserved bit, or one whose meaning differs between editions. */
const CONTINUOUS_MONITORS = ['misfire', 'fuelSystem', 'components'] as const;
const PETROL_MONITORS = [
  'catalyst',
  'heatedCatalyst',
  'evaporativeSystem',
  'secondaryAir',
  null,
  'oxygenSensor',
  'oxygenSensorHeater',
  'egr',
] as const;
const DIESEL_MONITORS = [
  'catalyst',
  'noxTreatment',
  null,
  'boostPressure',
  null,
  'exhaustGasSensor',
  'particulateFilter',
  'egr',
] as const;

const WARNING_LIGHT_BIT = 7;
const DIESEL_BIT = 3;

type MonitorName = NonNullable<
  (typeof CONTINUOUS_MONITORS | typeof PETROL_MONITORS | typeof DIESEL_MONITORS)[number]
>;

export interface ReadinessMonitor {
  name: MonitorName;
  isComplete: boolean;
}

export interface MonitorStatus {
  isWarningLightOn: boolean;
  storedCodeCount: number;
  monitors: ReadinessMonitor[];
}

function listMonitors(
  names: readonly (MonitorName | null)[],
  supportedBits: number,
  incompleteBits: number,
): ReadinessMonitor[] {
  return names.flatMap((name, bitIndex) =>
    name && isBitSet(supportedBits, bitIndex)
      ? { name, isComplete: !isBitSet(incompleteBits, bitIndex) }
      : [],
  );
}

/** Combines bytes A to D of PID 01 from each ECU. A monitor is complete when every ECU that has it says so. */
export function decodeMonitorStatus(payloads: number[][]): MonitorStatus {
  const status: MonitorStatus = { isWarningLightOn: false, storedCodeCount: 0, monitors: [] };

  for (const [byteA = 0, byteB = 0, byteC = 0, byteD = 0] of payloads) {
    status.isWarningLightOn ||= isBitSet(byteA, WARNING_LIGHT_BIT);
    status.storedCodeCount += byteA & 0x7f;

    const monitors = [
      ...listMonitors(CONTINUOUS_MONITORS, byteB, byteB >> 4),
      ...listMonitors(isBitSet(byteB, DIESEL_BIT) ? DIESEL_MONITORS : PETROL_MONITORS, byteC, byteD),
    ];
    for (const monitor of monitors) {
      const existing = status.monitors.find(({ name }) => name === monitor.name);
      if (existing) existing.isComplete &&= monitor.isComplete;
      else status.monitors.push(monitor);
    }
  }
  return status;
}
