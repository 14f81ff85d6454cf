import { GAUGE_PIDS, type NewObdSession } from '@tickover/contracts/diagnostics';

import { getDrivingState } from './driveCycle';

const SAMPLE_INTERVAL_SECONDS = 2;
const RESTING_SAMPLE_COUNT = 5;

interface SampleSessionOptions {
  startedAt: Date;
  sampleCount: number;
  restingVoltage: number;
  /** Shifts the running values by a few units, so that recordings differ. */
  drift?: number;
}

/** A recording of the simulated drive that begins with the engine off and finds no fault code. */
export function buildSampleSession({
  startedAt,
  sampleCount,
  restingVoltage,
  drift = 0,
}: SampleSessionOptions): NewObdSession {
  const getInstant = (sampleIndex: number) =>
    new Date(startedAt.getTime() + sampleIndex * SAMPLE_INTERVAL_SECONDS * 1_000).toISOString();

  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const state = getDrivingState(index * SAMPLE_INTERVAL_SECONDS);
    const isResting = index < RESTING_SAMPLE_COUNT;
    const t = getInstant(index);
    return [
      { pid: GAUGE_PIDS.rpm, value: isResting ? 0 : state.rpm + drift * 6, t },
      { pid: GAUGE_PIDS.speed, value: isResting ? 0 : state.speedKph, t },
      { pid: GAUGE_PIDS.coolant, value: state.coolantTemperatureC - drift, t },
      { pid: GAUGE_PIDS.voltage, value: isResting ? restingVoltage : state.voltage + drift * 0.05, t },
    ];
  });

  return {
    startedAt: getInstant(0),
    endedAt: getInstant(sampleCount),
    readings: samples.flat(),
    hasReadFaultCodes: true,
    faultCodes: [],
    clearedFaultCodes: [],
    freezeFrame: null,
  };
}
