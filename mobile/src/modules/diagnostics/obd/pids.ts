interface PidDefinition {
  name: string;
  byteCount: number;
  /** Converts the data bytes, read as one unsigned integer, to the unit in `name`. */
  decode: (raw: number) => number;
}

const decodeInteger = (raw: number) => raw;
const decodePercent = (raw: number) => (raw * 100) / 255;
const decodeTemperature = (raw: number) => raw - 40;
const decodeFuelTrim = (raw: number) => (raw * 100) / 128 - 100;

/** The SAE J1979 PIDs of modes 01 and 02 that the app decodes. */
export const PID_DEFINITIONS = {
  '04': { name: 'engineLoadPercent', byteCount: 1, decode: decodePercent },
  '05': { name: 'coolantTemperatureC', byteCount: 1, decode: decodeTemperature },
  '06': { name: 'shortTermFuelTrimPercent', byteCount: 1, decode: decodeFuelTrim },
  '07': { name: 'longTermFuelTrimPercent', byteCount: 1, decode: decodeFuelTrim },
  '0B': { name: 'intakePressureKpa', byteCount: 1, decode: decodeInteger },
  '0C': { name: 'rpm', byteCount: 2, decode: (raw) => raw / 4 },
  '0D': { name: 'speedKph', byteCount: 1, decode: decodeInteger },
  '0E': { name: 'timingAdvanceDegrees', byteCount: 1, decode: (raw) => raw / 2 - 64 },
  '0F': { name: 'intakeAirTemperatureC', byteCount: 1, decode: decodeTemperature },
  '10': { name: 'airFlowGramsPerSecond', byteCount: 2, decode: (raw) => raw / 100 },
  '11': { name: 'throttlePercent', byteCount: 1, decode: decodePercent },
  '1F': { name: 'runTimeSeconds', byteCount: 2, decode: decodeInteger },
  '21': { name: 'distanceWithWarningLightKm', byteCount: 2, decode: decodeInteger },
  '23': { name: 'fuelRailPressureKpa', byteCount: 2, decode: (raw) => raw * 10 },
  '2F': { name: 'fuelLevelPercent', byteCount: 1, decode: decodePercent },
  '31': { name: 'distanceSinceClearKm', byteCount: 2, decode: decodeInteger },
  '33': { name: 'barometricPressureKpa', byteCount: 1, decode: decodeInteger },
  '42': { name: 'controlModuleVoltage', byteCount: 2, decode: (raw) => raw / 1000 },
  '46': { name: 'ambientTemperatureC', byteCount: 1, decode: decodeTemperature },
  '5C': { name: 'oilTemperatureC', byteCount: 1, decode: decodeTemperature },
  '5E': { name: 'fuelRateLitresPerHour', byteCount: 2, decode: (raw) => raw / 20 },
} as const satisfies Record<string, PidDefinition>;

export type Pid = keyof typeof PID_DEFINITIONS;
export type PidValues = Map<Pid, number>;

export function isKnownPid(pid: string): pid is Pid {
  return pid in PID_DEFINITIONS;
}
