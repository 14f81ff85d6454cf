import type { Pid } from '@tickover/mobile/src/modules/diagnostics/obd/pids';

const CYCLE_SECONDS = 120;
const WARM_UP_SECONDS = 90;

export interface EngineState {
  rpm: number;
  speedKph: number;
  coolantTemperatureC: number;
  voltage: number;
}

/** A repeating town drive, in which the vehicle idles for about a quarter of each cycle. */
export function getDrivingState(elapsedSeconds: number): EngineState {
  const speedKph = Math.max(
    0,
    Math.round(36 + 50 * Math.sin((2 * Math.PI * elapsedSeconds) / CYCLE_SECONDS)),
  );
  return {
    speedKph,
    rpm: speedKph === 0 ? 780 : 1_150 + speedKph * 9 + (speedKph % 22) * 26,
    coolantTemperatureC: Math.round(91 - 14 * Math.exp(-elapsedSeconds / WARM_UP_SECONDS)),
    voltage: speedKph === 0 ? 14 : 14.2,
  };
}

function encodeWord(value: number): number[] {
  const word = Math.round(value);
  return [(word >> 8) & 0xff, word & 0xff];
}

/** Returns the SAE J1979 data bytes of each PID that the simulated engine reports. */
export function encodeEngineState({ rpm, speedKph, coolantTemperatureC, voltage }: EngineState) {
  const load = Math.round(rpm / 18);
  return {
    '04': [load],
    '05': [coolantTemperatureC + 40],
    '06': [130],
    '07': [133],
    '0B': [20 + Math.round(load / 3)],
    '0C': encodeWord(rpm * 4),
    '0D': [speedKph],
    '0E': [152],
    '0F': [58],
    '10': encodeWord(rpm / 2),
    '11': [Math.round(load / 2)],
    '2F': [158],
    '31': encodeWord(2_140),
    '42': encodeWord(voltage * 1_000),
    '46': [47],
  } satisfies Partial<Record<Pid, number[]>>;
}
