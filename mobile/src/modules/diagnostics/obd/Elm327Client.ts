import { GAUGE_PIDS, type FreezeFrame } from '@tickover/contracts/diagnostics';

import type { ObdTransport } from '../../../services/device/obdTransport';
import { formatHexByte } from './bytes';
import { CommandChannel } from './CommandChannel';
import {
  ADAPTER_VOLTAGE_COMMAND,
  buildFaultCodesCommand,
  buildFreezeFrameValueCommand,
  buildSettingCommand,
  buildSupportedPidsCommand,
  buildValuesCommand,
  CLEAR_FAULT_CODES_COMMAND,
  FREEZE_FRAME_CODE_COMMAND,
  MONITOR_STATUS_COMMAND,
  PIDS_PER_BITMAP,
  PROTOCOL_COMMAND,
  RESET_COMMAND,
  SEARCH_PROTOCOL_COMMAND,
  type Command,
} from './commands';
import type { FaultCodeKind, FaultReport } from './faultReport';
import {
  hasObdErrorCode,
  ignoreUnavailable,
  ignoreUnsupported,
  isTransientError,
  ObdError,
} from './ObdError';
import { isKnownPid, type Pid, type PidValues } from './pids';

export const MAX_PIDS_PER_REQUEST = 6;
const MAX_ATTEMPT_COUNT = 3;
const BITMAP_BASE_PIDS = [0x00, 0x20, 0x40];
const FREEZE_FRAME_PIDS: Pid[] = ['0C', '0D', '05', '04', '11', '0B', '06', '07'];

/** Reads one vehicle through an ELM327 adapter. After a rejected read, call `connect` to initialise it again. */
export class Elm327Client {
  /** The PIDs that the vehicle supports and the app can decode. */
  supportedPids: Pid[] = [];

  private readonly transport: ObdTransport;
  private readonly adapterId: string;
  private channel = new CommandChannel();
  /** Null until probed. Preserved across reconnections, so that an adapter is made to hang at most once. */
  private canBatchPids: boolean | null = null;

  constructor(transport: ObdTransport, adapterId: string) {
    this.transport = transport;
    this.adapterId = adapterId;
  }

  async connect(): Promise<void> {
    const previousChannel = this.channel;
    this.channel = new CommandChannel();
    await previousChannel.close();
    await this.channel.open(this.transport, this.adapterId);
    await this.resetAdapter();

    for (const setting of ['ATE0', 'ATL0', 'ATS0', 'ATSP0']) await this.applySetting(setting);
    // Headers stay on, because without them the frames of two ECUs cannot be told apart.
    const hasHeaders = await this.applySetting('ATH1');
    await this.sendWithRetry(SEARCH_PROTOCOL_COMMAND);
    this.channel.format = { protocol: await this.sendWithRetry(PROTOCOL_COMMAND), hasHeaders };

    this.supportedPids = await this.readSupportedPids();
    this.canBatchPids ??= await this.probeBatching();
  }

  disconnect(): Promise<void> {
    return this.channel.close();
  }

  /** Reads up to `MAX_PIDS_PER_REQUEST` PIDs. The result omits those that the vehicle did not report. */
  async readValues(pids: Pid[]): Promise<PidValues> {
    const values: PidValues = new Map();
    const supportedPids = this.filterSupported(pids);
    if (supportedPids.length === 0) return values;

    const batches = this.canBatchPids ? [supportedPids] : supportedPids.map((pid) => [pid]);
    for (const batch of batches) {
      const batchValues = await this.sendWithRetry(buildValuesCommand(batch)).catch(ignoreUnavailable);
      batchValues?.forEach((value, pid) => values.set(pid, value));
    }
    return values;
  }

  /** The result is empty when the vehicle has stopped responding. */
  async readGauges(): Promise<PidValues> {
    const pids = this.filterSupported(Object.values(GAUGE_PIDS));
    const values = await this.readValues(pids);
    const isVehicleUnresponsive = pids.length > 0 && values.size === 0;
    if (isVehicleUnresponsive || pids.includes(GAUGE_PIDS.voltage)) return values;

    const voltage = await this.sendWithRetry(ADAPTER_VOLTAGE_COMMAND).catch(ignoreUnavailable);
    if (voltage !== null) values.set(GAUGE_PIDS.voltage, voltage);
    return values;
  }

  /** Rejects when an ECU's list is corrupt or refused, or when the status counts stored codes and none arrives. */
  async readFaultReport(): Promise<FaultReport> {
    const readCodes = (kind: FaultCodeKind) =>
      this.sendWithRetry(buildFaultCodesCommand(kind)).catch(ignoreUnsupported);

    const status = await this.sendWithRetry(MONITOR_STATUS_COMMAND);
    // Some ECUs do not respond to mode 03 when they hold no code, which the status must confirm.
    const stored = (await readCodes('stored')) ?? [];
    if (stored.length === 0 && status.storedCodeCount > 0) throw new ObdError('INCOMPLETE_RESPONSE');

    const codesByKind = {
      stored,
      pending: await readCodes('pending'),
      permanent: await readCodes('permanent'),
    };
    return { ...status, codesByKind, freezeFrame: await this.readFreezeFrame() };
  }

  /** Sent once, with no retry. Rejects unless every ECU accepts. */
  clearFaultCodes(): Promise<void> {
    return this.channel.sendCommand(CLEAR_FAULT_CODES_COMMAND);
  }

  private async sendWithRetry<Result>(command: Command<Result>): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await this.channel.sendCommand(command);
      } catch (error) {
        if (attemptCount === MAX_ATTEMPT_COUNT || !isTransientError(error)) throw error;
      }
    }
  }

  private filterSupported(pids: Pid[]): Pid[] {
    return pids.filter((pid) => this.supportedPids.includes(pid));
  }

  private async resetAdapter(): Promise<void> {
    try {
      // Characters left in the adapter's input buffer corrupt the first command.
      await this.sendWithRetry(RESET_COMMAND).catch(() => this.sendWithRetry(RESET_COMMAND));
    } catch (error) {
      throw hasObdErrorCode(error, 'DISCONNECTED') ? error : new ObdError('NOT_AN_ADAPTER');
    }
  }

  /** Returns false when the adapter does not know the setting. */
  private async applySetting(text: string): Promise<boolean> {
    return (await this.sendWithRetry(buildSettingCommand(text)).catch(ignoreUnsupported)) ?? false;
  }

  private async readSupportedPids(): Promise<Pid[]> {
    const pids: string[] = [];
    for (const basePid of BITMAP_BASE_PIDS) {
      const bitmapPids = await this.sendWithRetry(buildSupportedPidsCommand(basePid)).catch(
        ignoreUnsupported,
      );
      pids.push(...(bitmapPids ?? []));
      if (!pids.includes(formatHexByte(basePid + PIDS_PER_BITMAP))) break;
    }
    return pids.filter(isKnownPid);
  }

  /** Clones variously hang on a multi-PID request, refuse it, or answer only its first PID. */
  private async probeBatching(): Promise<boolean> {
    const pids = this.filterSupported(Object.values(GAUGE_PIDS));
    if (this.channel.format.protocol !== 'can' || pids.length < 2) return false;

    const values = await this.sendWithRetry(buildValuesCommand(pids)).catch(() => null);
    return values?.size === pids.length;
  }

  private async readFreezeFrame(): Promise<FreezeFrame | null> {
    const faultCode = await this.sendWithRetry(FREEZE_FRAME_CODE_COMMAND).catch(ignoreUnavailable);
    if (faultCode === null) return null;

    const readings: FreezeFrame['readings'] = [];
    for (const pid of this.filterSupported(FREEZE_FRAME_PIDS)) {
      const value = await this.sendWithRetry(buildFreezeFrameValueCommand(pid)).catch(ignoreUnavailable);
      if (value !== null) readings.push({ pid, value });
    }
    return { faultCode, readings };
  }
}
