import { convertKilometresToMiles, formatInteger } from '@tickover/contracts/common';

import type { Pid } from '../obd/pids';

interface DisplayUnit {
  suffix: string;
  hasDecimal?: boolean;
  /** Converts from the PID's standard unit, where the display unit differs. */
  convertValue?: (value: number) => number;
}

const PERCENT = { suffix: '%' };
const PRECISE_PERCENT = { suffix: '%', hasDecimal: true };
const CELSIUS = { suffix: ' °C' };
const KILOPASCALS = { suffix: ' kPa' };
const MILES = { suffix: ' miles', convertValue: convertKilometresToMiles };

const DISPLAY_UNITS: Record<Pid, DisplayUnit> = {
  '04': PERCENT,
  '05': CELSIUS,
  '06': PRECISE_PERCENT,
  '07': PRECISE_PERCENT,
  '0B': KILOPASCALS,
  '0C': { suffix: ' rpm' },
  '0D': { suffix: ' mph', convertValue: convertKilometresToMiles },
  '0E': { suffix: '°', hasDecimal: true },
  '0F': CELSIUS,
  '10': { suffix: ' g/s', hasDecimal: true },
  '11': PERCENT,
  '1F': { suffix: ' min', convertValue: (seconds) => seconds / 60 },
  '21': MILES,
  '23': KILOPASCALS,
  '2F': PERCENT,
  '31': MILES,
  '33': KILOPASCALS,
  '42': { suffix: ' V', hasDecimal: true },
  '46': CELSIUS,
  '5C': CELSIUS,
  '5E': { suffix: ' l/h', hasDecimal: true },
};

/** `value` is in the PID's standard unit. The result is in its display unit, without the suffix. */
export function formatReadingNumber(pid: Pid, value: number): string {
  return formatDisplayValue(pid, toDisplayValue(pid, value));
}

export function formatReading(pid: Pid, value: number): string {
  return formatReadingNumber(pid, value) + DISPLAY_UNITS[pid].suffix;
}

export function toDisplayValue(pid: Pid, value: number): number {
  return DISPLAY_UNITS[pid].convertValue?.(value) ?? value;
}

export function formatDisplayValue(pid: Pid, displayValue: number): string {
  return DISPLAY_UNITS[pid].hasDecimal ? displayValue.toFixed(1) : formatInteger(displayValue);
}

/** Keeps a gridline's decimals, because rounding gives two lines of a narrow range the same label. */
export function formatAxisValue(value: number): string {
  return Number.isInteger(value) ? formatInteger(value) : String(Number(value.toFixed(2)));
}
