import { GAUGE_PIDS } from '@tickover/contracts/diagnostics';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../../services/device/clock';
import { MAX_PIDS_PER_REQUEST, type Elm327Client } from '../obd/Elm327Client';
import type { FaultReport } from '../obd/faultReport';
import { ObdError } from '../obd/ObdError';
import type { Pid, PidValues } from '../obd/pids';
import { Recorder, type Recording } from './Recorder';

const POLL_DELAY_MS = 200;
const TICK_INTERVAL_MS = 1_000;
const CHECKPOINT_INTERVAL_MS = 15_000;
const GAUGE_STALE_AGE_MS = 4_000;
/** Longer, because the other readings are polled in turn. */
const OTHER_STALE_AGE_MS = 12_000;
const VEHICLE_TIMEOUT_MS = 15_000;
const RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_ATTEMPTS = 3;
/** After a longer interruption, such as the app being suspended, the adapter may be in another vehicle. */
const MAX_INTERRUPTION_MS = 60_000;

export interface LiveReading {
  value: number;
  isStale: boolean;
}

interface LiveState {
  isReconnecting: boolean;
  elapsedSeconds: number;
  /** An entry is replaced only when it changes, so that a subscriber to one PID ignores the others. */
  readings: Partial<Record<Pid, LiveReading>>;
  isReadingFaults: boolean;
  /** Null before the first read and after a failed one. */
  faultReport: FaultReport | null;
}

export type EndReason = 'stopped' | 'connectionLost';

interface LiveSessionOptions {
  /** Already connected. */
  client: Elm327Client;
  clock: Clock;
  /** Stores the recording so far. Resolves once it would survive the app being killed. */
  saveCheckpoint: (recording: Recording) => Promise<void>;
  onEnd: (recording: Recording, reason: EndReason) => void;
}

function isGaugePid(pid: Pid): boolean {
  return Object.values<Pid>(GAUGE_PIDS).includes(pid);
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Polls a vehicle and records it, until `stop` is called or the connection cannot be restored. */
export class LiveSession {
  readonly store = createStore<LiveState>(() => ({
    isReconnecting: false,
    elapsedSeconds: 0,
    readings: {},
    isReadingFaults: true,
    faultReport: null,
  }));
  /** The supported PIDs that have a gauge. The adapter measures the voltage where the vehicle does not. */
  readonly gaugePids: Pid[];
  /** The supported PIDs that have no gauge. */
  readonly otherPids: Pid[];

  private readonly options: LiveSessionOptions;
  private readonly recorder: Recorder;
  private readonly receiveTimesMs = new Map<Pid, number>();
  private timers: ReturnType<typeof setInterval>[] = [];
  private otherPidQueue: Pid[] = [];
  private lastResponseTimeMs: number;
  private reconnectAttemptCount = 0;
  private hasEnded = false;

  constructor(options: LiveSessionOptions) {
    this.options = options;
    this.gaugePids = Object.values(GAUGE_PIDS).filter(
      (pid) => pid === GAUGE_PIDS.voltage || options.client.supportedPids.includes(pid),
    );
    this.otherPids = options.client.supportedPids.filter((pid) => !isGaugePid(pid));
    this.lastResponseTimeMs = this.getTimeMs();
    this.recorder = new Recorder(this.getTimeMs());
  }

  start(): void {
    this.timers = [
      setInterval(() => this.updateAges(), TICK_INTERVAL_MS),
      // The next checkpoint replaces a failed one.
      setInterval(() => void this.saveCheckpoint().catch(() => undefined), CHECKPOINT_INTERVAL_MS),
    ];
    void this.runPollLoop();
    void this.readFaults();
  }

  stop(reason: EndReason = 'stopped'): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    for (const timer of this.timers) clearInterval(timer);
    void this.options.client.disconnect();
    const endTimeMs = reason === 'connectionLost' ? this.lastResponseTimeMs : this.getTimeMs();
    this.options.onEnd(this.recorder.buildRecording(endTimeMs), reason);
  }

  /** Polls `otherPids` too, which slows the gauges, until the returned function is called. */
  watchOtherPids(): () => void {
    this.otherPidQueue = [...this.otherPids];
    return () => {
      this.otherPidQueue = [];
    };
  }

  async readFaults(): Promise<void> {
    this.store.setState({ isReadingFaults: true });
    const faultReport = await this.recordFaultReport().catch(() => null);
    this.store.setState({ isReadingFaults: false, faultReport });
  }

  /** Clears nothing unless the current codes were first read and saved. Always reads again afterwards. */
  async clearFaults(): Promise<void> {
    this.store.setState({ isReadingFaults: true });
    try {
      await this.recordFaultReport();
      await this.saveCheckpoint();
      await this.getConnectedClient().clearFaultCodes();
    } finally {
      await this.readFaults();
    }
  }

  private getTimeMs(): number {
    return this.options.clock.getNow().getTime();
  }

  private getConnectedClient(): Elm327Client {
    if (this.store.getState().isReconnecting) throw new ObdError('DISCONNECTED');
    return this.options.client;
  }

  private saveCheckpoint(): Promise<void> {
    return this.options.saveCheckpoint(this.recorder.buildRecording(this.getTimeMs()));
  }

  private async recordFaultReport(): Promise<FaultReport> {
    const report = await this.getConnectedClient().readFaultReport();
    this.recorder.addFaultReport(report);
    return report;
  }

  private async runPollLoop(): Promise<void> {
    while (!this.hasEnded) {
      try {
        if (this.store.getState().isReconnecting) await this.reconnectClient();
        await this.pollGauges();
        await this.pollOtherPids();
        await waitForDelay(POLL_DELAY_MS);
      } catch {
        if (this.reconnectAttemptCount === MAX_RECONNECT_ATTEMPTS) this.stop('connectionLost');
        if (this.hasEnded) return;
        this.store.setState({ isReconnecting: true });
        await waitForDelay(RECONNECT_DELAY_MS);
        if (this.getTimeMs() - this.lastResponseTimeMs > MAX_INTERRUPTION_MS) this.stop('connectionLost');
      }
    }
  }

  private async reconnectClient(): Promise<void> {
    this.reconnectAttemptCount += 1;
    await this.options.client.connect();
    this.store.setState({ isReconnecting: false });
    void this.readFaults();
  }

  private async pollGauges(): Promise<void> {
    const values = await this.options.client.readGauges();
    const timeMs = this.getTimeMs();
    if (values.size === 0) {
      if (timeMs - this.lastResponseTimeMs > VEHICLE_TIMEOUT_MS) throw new ObdError('NO_DATA');
      return;
    }

    this.lastResponseTimeMs = timeMs;
    this.reconnectAttemptCount = 0;
    this.recorder.addSample(timeMs, values);
    this.publishValues(values);
  }

  private async pollOtherPids(): Promise<void> {
    const pids = this.otherPidQueue.splice(0, MAX_PIDS_PER_REQUEST);
    this.otherPidQueue.push(...pids);
    this.publishValues(await this.options.client.readValues(pids));
  }

  private publishValues(values: PidValues): void {
    for (const [pid, value] of values) {
      this.receiveTimesMs.set(pid, this.getTimeMs());
      this.setReading(pid, { value, isStale: false });
    }
  }

  private setReading(pid: Pid, reading: LiveReading): void {
    const { readings } = this.store.getState();
    if (readings[pid]?.value === reading.value && readings[pid].isStale === reading.isStale) return;
    this.store.setState({ readings: { ...readings, [pid]: reading } });
  }

  private updateAges(): void {
    const timeMs = this.getTimeMs();
    this.store.setState({
      elapsedSeconds: Math.max(0, Math.round((timeMs - this.recorder.startTimeMs) / 1_000)),
    });

    for (const [pid, receiveTimeMs] of this.receiveTimesMs) {
      const reading = this.store.getState().readings[pid];
      const staleAgeMs = isGaugePid(pid) ? GAUGE_STALE_AGE_MS : OTHER_STALE_AGE_MS;
      if (reading && timeMs - receiveTimeMs > staleAgeMs) this.setReading(pid, { ...reading, isStale: true });
    }
  }
}
