import {
  MAX_FAULT_CODES_PER_SESSION,
  MAX_SAMPLES_PER_SESSION,
  type FreezeFrame,
  type NewObdSession,
} from '@tickover/contracts/diagnostics';

import { listFaultCodes, type FaultReport } from '../obd/faultReport';
import type { PidValues } from '../obd/pids';

const INITIAL_SAMPLE_INTERVAL_MS = 1_000;

export type Recording = Omit<NewObdSession, 'id'>;

/** Collects one recording in bounded memory: when it is full, it halves its sample rate. */
export class Recorder {
  readonly startTimeMs: number;

  private samples: { timeMs: number; values: PidValues }[] = [];
  private sampleIntervalMs = INITIAL_SAMPLE_INTERVAL_MS;
  private faultCodes: string[] = [];
  private latestFaultCodes: string[] | null = null;
  private freezeFrame: FreezeFrame | null = null;

  constructor(startTimeMs: number) {
    this.startTimeMs = startTimeMs;
  }

  addSample(timeMs: number, values: PidValues): void {
    const lastSample = this.samples.at(-1);
    if (lastSample && timeMs - lastSample.timeMs < this.sampleIntervalMs) return;

    this.samples.push({ timeMs, values });
    if (this.samples.length > MAX_SAMPLES_PER_SESSION) {
      this.samples = this.samples.filter((_, index) => index % 2 === 0);
      this.sampleIntervalMs *= 2;
    }
  }

  addFaultReport(report: FaultReport): void {
    this.latestFaultCodes = listFaultCodes(report);
    this.faultCodes = [...new Set([...this.faultCodes, ...this.latestFaultCodes])].slice(
      0,
      MAX_FAULT_CODES_PER_SESSION,
    );
    this.freezeFrame ??= report.freezeFrame;
  }

  buildRecording(endTimeMs: number): Recording {
    return {
      startedAt: new Date(this.startTimeMs).toISOString(),
      // The phone's clock can be set back during a recording.
      endedAt: new Date(Math.max(this.startTimeMs, endTimeMs)).toISOString(),
      readings: this.samples.flatMap(({ timeMs, values }) => {
        const t = new Date(timeMs).toISOString();
        return [...values].map(([pid, value]) => ({ pid, value, t }));
      }),
      hasReadFaultCodes: this.latestFaultCodes !== null,
      faultCodes: this.faultCodes,
      clearedFaultCodes: this.faultCodes.filter((code) => !this.latestFaultCodes?.includes(code)),
      freezeFrame: this.freezeFrame,
    };
  }
}
