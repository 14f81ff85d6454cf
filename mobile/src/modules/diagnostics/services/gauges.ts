import {
  GAUGE_PIDS,
  MIN_CHARGING_VOLTAGE,
  MIN_WARM_COOLANT_TEMPERATURE_C,
} from '@tickover/contracts/diagnostics';

import type { Tone } from '../../../constants/theme';

export type GaugeName = keyof typeof GAUGE_PIDS;

export const GAUGE_NAMES: GaugeName[] = ['rpm', 'speed', 'coolant', 'voltage'];

/** The ends of each dial, in the PID's standard unit. */
const GAUGE_RANGES: Record<GaugeName, { minimum: number; maximum: number }> = {
  rpm: { minimum: 0, maximum: 7_000 },
  speed: { minimum: 0, maximum: 190 },
  coolant: { minimum: 0, maximum: 140 },
  voltage: { minimum: 9, maximum: 16 },
};

const MIN_HOT_COOLANT_TEMPERATURE_C = 111;
const MIN_OVERHEATING_TEMPERATURE_C = 120;
const MIN_FAIR_VOLTAGE = 12;
const MIN_GOOD_VOLTAGE = 12.4;
const MAX_CHARGING_VOLTAGE = 15.3;

export const VERDICT_TONES = {
  cold: 'info',
  normal: 'success',
  hot: 'warning',
  overheating: 'error',
  good: 'success',
  fair: 'warning',
  low: 'error',
  charging: 'success',
  // Not a warning, because a smart alternator pauses while the battery is full.
  notCharging: 'info',
  overcharging: 'error',
} satisfies Record<string, Tone>;

type Verdict = keyof typeof VERDICT_TONES;

export function getCoolantVerdict(temperatureC: number): Verdict {
  if (temperatureC >= MIN_OVERHEATING_TEMPERATURE_C) return 'overheating';
  if (temperatureC >= MIN_HOT_COOLANT_TEMPERATURE_C) return 'hot';
  return temperatureC >= MIN_WARM_COOLANT_TEMPERATURE_C ? 'normal' : 'cold';
}

function getVoltageVerdict(voltage: number, isEngineRunning: boolean): Verdict {
  if (voltage > MAX_CHARGING_VOLTAGE) return 'overcharging';
  if (voltage >= MIN_CHARGING_VOLTAGE) return 'charging';
  if (voltage < MIN_FAIR_VOLTAGE) return 'low';
  if (isEngineRunning) return 'notCharging';
  return voltage >= MIN_GOOD_VOLTAGE ? 'good' : 'fair';
}

export function getVerdict(name: GaugeName, value: number, isEngineRunning: boolean): Verdict | null {
  if (name === 'coolant') return getCoolantVerdict(value);
  if (name === 'voltage') return getVoltageVerdict(value, isEngineRunning);
  return null;
}

/** Returns how far round its dial `value` lies, from 0 to 1. */
export function getDialFraction(name: GaugeName, value: number): number {
  const { minimum, maximum } = GAUGE_RANGES[name];
  return Math.min(Math.max((value - minimum) / (maximum - minimum), 0), 1);
}
