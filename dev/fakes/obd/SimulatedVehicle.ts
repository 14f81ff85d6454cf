import { encodeEngineState, getDrivingState, type EngineState } from './driveCycle';

const FREEZE_FRAME_STATE: EngineState = { rpm: 2_310, speedKph: 64, coolantTemperatureC: 88, voltage: 14.2 };
const SERVICE_NOT_SUPPORTED = 0x11;
const CONDITIONS_NOT_CORRECT = 0x22;
/** Catalyst, evaporative system, oxygen sensor, its heater, and EGR. */
const SUPPORTED_MONITORS = 0xe5;

function encodeFaultCode(code: string): number[] {
  const word = ('PCBU'.indexOf(code.charAt(0)) << 14) | parseInt(code.slice(1), 16);
  return [word >> 8, word & 0xff];
}

/** Adds the "supported PIDs" bitmaps to `dataByHexPid`, and keys it by number. */
function buildPidTable(dataByHexPid: Record<string, number[]>): Map<number, number[]> {
  const table = new Map(Object.entries(dataByHexPid).map(([pid, data]) => [parseInt(pid, 16), data]));
  for (const basePid of [0x40, 0x20, 0x00]) {
    const pids = [...table.keys()].filter((pid) => pid > basePid && pid <= basePid + 32);
    const bitmap = pids.reduce((bits, pid) => bits | (1 << (basePid + 32 - pid)), 0);
    if (pids.length > 0)
      table.set(
        basePid,
        [24, 16, 8, 0].map((shift) => (bitmap >>> shift) & 0xff),
      );
  }
  return table;
}

function respondWithPids(table: Map<number, number[]>, pids: number[]): number[][] {
  const bytes = pids.flatMap((pid) => {
    const data = table.get(pid);
    return data ? [pid, ...data] : [];
  });
  return bytes.length > 0 ? [[0x41, ...bytes]] : [];
}

/** A petrol vehicle with an engine ECU and a gearbox ECU. Its public fields can be changed at any time. */
export class SimulatedVehicle {
  protocol: 'can' | 'legacy' = 'can';
  isIgnitionOn = true;
  hasVoltagePid = true;
  canClearCodes = true;
  storedCodes = ['P0301'];
  pendingCodes = ['P0171'];
  /** Null for a vehicle that refuses mode 0A. */
  permanentCodes: string[] | null = [];
  /** Replaces the drive cycle. */
  fixedState: EngineState | null = null;

  private incompleteMonitors = 0;
  private startTimeMs: number | null = null;

  /** Returns the response messages of each ECU, the engine's first. */
  handleRequest([mode = 0, ...parameters]: number[]): number[][][] {
    return [this.respondAsEngine(mode, parameters), this.respondAsGearbox(mode, parameters)];
  }

  getState(): EngineState {
    this.startTimeMs ??= Date.now();
    return this.fixedState ?? getDrivingState((Date.now() - this.startTimeMs) / 1_000);
  }

  private respondAsEngine(mode: number, parameters: number[]): number[][] {
    switch (mode) {
      case 0x01:
        return respondWithPids(this.buildEngineTable(this.getState()), parameters);
      case 0x02:
        return this.respondWithFreezeFrame(parameters[0] ?? 0);
      case 0x03:
        return this.respondWithCodes(mode, this.storedCodes);
      case 0x04:
        return this.clearCodes();
      case 0x07:
        return this.respondWithCodes(mode, this.pendingCodes);
      case 0x0a:
        return this.respondWithCodes(mode, this.permanentCodes);
      default:
        return [];
    }
  }

  private respondAsGearbox(mode: number, parameters: number[]): number[][] {
    switch (mode) {
      case 0x01:
        return respondWithPids(
          buildPidTable({ '01': [0, 0x04, 0, 0], '0D': [this.getState().speedKph] }),
          parameters,
        );
      case 0x03:
      case 0x07:
        return this.respondWithCodes(mode, []);
      case 0x04:
        return [[0x44]];
      default:
        return [];
    }
  }

  private buildEngineTable(state: EngineState): Map<number, number[]> {
    const { '42': voltageData, ...otherData } = encodeEngineState(state);
    const codeCount = this.storedCodes.length;
    return buildPidTable({
      ...otherData,
      ...(this.hasVoltagePid && { '42': voltageData }),
      '01': [codeCount > 0 ? 0x80 | codeCount : 0, 0x07, SUPPORTED_MONITORS, this.incompleteMonitors],
    });
  }

  private respondWithFreezeFrame(pid: number): number[][] {
    const [faultCode] = this.storedCodes;
    if (pid === 0x02) return [[0x42, pid, 0, ...(faultCode ? encodeFaultCode(faultCode) : [0, 0])]];

    const data = this.buildEngineTable(FREEZE_FRAME_STATE).get(pid);
    return faultCode && data ? [[0x42, pid, 0, ...data]] : [];
  }

  private respondWithCodes(mode: number, codes: string[] | null): number[][] {
    if (codes === null) return [[0x7f, mode, SERVICE_NOT_SUPPORTED]];

    const bytes = codes.flatMap(encodeFaultCode);
    if (this.protocol === 'can') return [[mode + 0x40, codes.length, ...bytes]];

    // A legacy message holds three codes, padded with zeros.
    return Array.from({ length: Math.max(1, Math.ceil(codes.length / 3)) }, (_, messageIndex) => [
      mode + 0x40,
      ...Array.from({ length: 6 }, (_, index) => bytes[messageIndex * 6 + index] ?? 0),
    ]);
  }

  private clearCodes(): number[][] {
    if (!this.canClearCodes) return [[0x7f, 0x04, CONDITIONS_NOT_CORRECT]];

    this.storedCodes = [];
    this.pendingCodes = [];
    this.incompleteMonitors = SUPPORTED_MONITORS;
    return [[0x44]];
  }
}
