import { formatHexByte, isBitSet, readUnsigned } from './bytes';
import type { FaultCodeKind } from './faultReport';
import type { ResponseFormat } from './frames';
import { decodeMonitorStatus, type MonitorStatus } from './monitorStatus';
import { ObdError } from './ObdError';
import { selectPayloads } from './payloads';
import { isKnownPid, PID_DEFINITIONS, type Pid, type PidValues } from './pids';

/** A request with the parser of its response. */
export interface Command<Result> {
  text: string;
  timeoutMs?: number;
  parse: (lines: string[], format: ResponseFormat) => Result;
}

const FAULT_CODE_MODES: Record<FaultCodeKind, number> = { stored: 0x03, pending: 0x07, permanent: 0x0a };

export const PIDS_PER_BITMAP = 32;
const RESET_TIMEOUT_MS = 5_000;
const PROTOCOL_SEARCH_TIMEOUT_MS = 20_000;
/** An ECU can extend a fault code request with "response pending". */
const FAULT_CODE_TIMEOUT_MS = 10_000;

/** Returns the first capture group of `pattern` in the first line that matches. */
function matchLine(lines: string[], pattern: RegExp): string {
  const [capture] = lines.flatMap((line) => pattern.exec(line)?.[1] ?? []);
  if (capture === undefined) throw new ObdError('UNEXPECTED_RESPONSE');
  return capture;
}

/** Decodes two bytes a code. Zero pairs are padding. */
function decodeFaultCodes(bytes: number[]): string[] {
  if (bytes.length % 2 !== 0) throw new ObdError('INCOMPLETE_RESPONSE');

  const codes: string[] = [];
  for (let index = 0; index < bytes.length; index += 2) {
    const [high = 0, low = 0] = bytes.slice(index, index + 2);
    if (high === 0 && low === 0) continue;
    codes.push('PCBU'.charAt(high >> 6) + formatHexByte(high & 0x3f) + formatHexByte(low));
  }
  return codes;
}

function decodeCountedFaultCodes([codeCount, ...bytes]: number[]): string[] {
  if (codeCount === undefined || bytes.length < codeCount * 2) throw new ObdError('INCOMPLETE_RESPONSE');
  return decodeFaultCodes(bytes.slice(0, codeCount * 2));
}

function decodePidValue(pid: Pid, bytes: number[]): number {
  const { byteCount, decode } = PID_DEFINITIONS[pid];
  if (bytes.length < byteCount) throw new ObdError('INCOMPLETE_RESPONSE');
  return decode(readUnsigned(bytes.slice(0, byteCount)));
}

/** Decodes PID and data pairs in any order, up to the first byte that is not one of `expectedPids`. */
function decodePidValues([pidByte = 0, ...bytes]: number[], expectedPids: Pid[]): [Pid, number][] {
  const pid = formatHexByte(pidByte);
  if (!isKnownPid(pid) || !expectedPids.includes(pid)) return [];

  const remainingBytes = bytes.slice(PID_DEFINITIONS[pid].byteCount);
  const remainingPids = expectedPids.filter((expectedPid) => expectedPid !== pid);
  return [[pid, decodePidValue(pid, bytes)], ...decodePidValues(remainingBytes, remainingPids)];
}

export const IDENTIFY_COMMAND: Command<string> = {
  text: 'ATI',
  parse: (lines) => matchLine(lines, /(ELM|OBD|STN)/),
};

export const RESET_COMMAND: Command<string> = {
  ...IDENTIFY_COMMAND,
  text: 'ATZ',
  timeoutMs: RESET_TIMEOUT_MS,
};

/** The first request makes the adapter search. Its response cannot be decoded until the protocol is known. */
export const SEARCH_PROTOCOL_COMMAND: Command<void> = {
  text: '0100',
  timeoutMs: PROTOCOL_SEARCH_TIMEOUT_MS,
  parse: () => undefined,
};

export const PROTOCOL_COMMAND: Command<ResponseFormat['protocol']> = {
  text: 'ATDPN',
  parse: (lines) => (/[1-5]/.test(matchLine(lines, /^A?([1-9A-C])$/)) ? 'legacy' : 'can'),
};

export const ADAPTER_VOLTAGE_COMMAND: Command<number> = {
  text: 'ATRV',
  parse: (lines) => Number(matchLine(lines, /^(\d{1,2}\.\d+)V?$/)),
};

export const MONITOR_STATUS_COMMAND: Command<MonitorStatus> = {
  text: '0101',
  parse: (lines, format) =>
    decodeMonitorStatus(
      selectPayloads(lines, format, {
        mode: 0x01,
        echoedBytes: [0x01],
        minByteCount: 4,
        requiresEveryEcu: true,
      }),
    ),
};

/** Results in null when no freeze frame is stored. */
export const FREEZE_FRAME_CODE_COMMAND: Command<string | null> = {
  text: '020200',
  parse(lines, format) {
    const payloads = selectPayloads(lines, format, { mode: 0x02, echoedBytes: [0x02, 0], minByteCount: 2 });
    return payloads.flatMap((payload) => decodeFaultCodes(payload.slice(0, 2)))[0] ?? null;
  },
};

export const CLEAR_FAULT_CODES_COMMAND: Command<void> = {
  text: '04',
  timeoutMs: FAULT_CODE_TIMEOUT_MS,
  parse: (lines, format) => void selectPayloads(lines, format, { mode: 0x04, requiresEveryEcu: true }),
};

export function buildSettingCommand(text: string): Command<true> {
  return { text, parse: () => true };
}

/** Lists which of the 32 PIDs after `basePid` any ECU supports. */
export function buildSupportedPidsCommand(basePid: number): Command<string[]> {
  return {
    text: `01${formatHexByte(basePid)}`,
    parse(lines, format) {
      const payloads = selectPayloads(lines, format, { mode: 0x01, echoedBytes: [basePid], minByteCount: 4 });
      const bitmap = payloads.reduce((union, payload) => union | readUnsigned(payload.slice(0, 4)), 0);
      return Array.from({ length: PIDS_PER_BITMAP }, (_, index) => index + 1)
        .filter((offset) => isBitSet(bitmap, PIDS_PER_BITMAP - offset))
        .map((offset) => formatHexByte(basePid + offset));
    },
  };
}

/** Where several ECUs report a PID, the first one's value is used. */
export function buildValuesCommand(pids: Pid[]): Command<PidValues> {
  return {
    text: `01${pids.join('')}`,
    parse(lines, format) {
      const payloads = selectPayloads(lines, format, { mode: 0x01 });
      const entries = payloads.flatMap((payload) => decodePidValues(payload, pids));
      if (entries.length === 0) throw new ObdError('UNEXPECTED_RESPONSE');
      return new Map(entries.reverse());
    },
  };
}

export function buildFreezeFrameValueCommand(pid: Pid): Command<number> {
  return {
    text: `02${pid}00`,
    parse(lines, format) {
      const [payload = []] = selectPayloads(lines, format, {
        mode: 0x02,
        echoedBytes: [parseInt(pid, 16), 0],
      });
      return decodePidValue(pid, payload);
    },
  };
}

export function buildFaultCodesCommand(kind: FaultCodeKind): Command<string[]> {
  const mode = FAULT_CODE_MODES[kind];
  return {
    text: formatHexByte(mode),
    timeoutMs: FAULT_CODE_TIMEOUT_MS,
    parse(lines, format) {
      const payloads = selectPayloads(lines, format, { mode, requiresEveryEcu: true });
      const decodePayload = format.protocol === 'can' ? decodeCountedFaultCodes : decodeFaultCodes;
      return [...new Set(payloads.flatMap((payload) => decodePayload(payload)))];
    },
  };
}
