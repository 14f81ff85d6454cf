import { formatHexByte } from '@tickover/mobile/src/modules/diagnostics/obd/bytes';
import type { ResponseFormat } from '@tickover/mobile/src/modules/diagnostics/obd/frames';

const FRAME_DATA_LENGTH = 7;
const FIRST_FRAME_DATA_LENGTH = 6;

function formatBytes(bytes: number[]): string {
  return bytes.map(formatHexByte).join('');
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

function formatLegacyMessage(bytes: number[], ecuIndex: number, hasHeaders: boolean): string {
  if (!hasHeaders) return formatBytes(bytes);

  const frame = [0x48, 0x6b, 0x10 + ecuIndex * 8, ...bytes];
  const checksum = frame.reduce((sum, byte) => sum + byte) & 0xff;
  return formatBytes([...frame, checksum]);
}

function formatCanMessage(bytes: number[], ecuIndex: number, hasHeaders: boolean): string[] {
  const header = formatHex(0x7e8 + ecuIndex, 3);
  if (bytes.length <= FRAME_DATA_LENGTH) {
    return [hasHeaders ? header + formatBytes([bytes.length, ...bytes]) : formatBytes(bytes)];
  }

  const length = formatHex(bytes.length, 3);
  const firstData = formatBytes(bytes.slice(0, FIRST_FRAME_DATA_LENGTH));
  const lines = hasHeaders ? [`${header}1${length}${firstData}`] : [length, `0:${firstData}`];

  for (let offset = FIRST_FRAME_DATA_LENGTH; offset < bytes.length; offset += FRAME_DATA_LENGTH) {
    const sequenceDigit = formatHex(Math.ceil(offset / FRAME_DATA_LENGTH) % 16, 1);
    const data = formatBytes(bytes.slice(offset, offset + FRAME_DATA_LENGTH)).padEnd(
      FRAME_DATA_LENGTH * 2,
      'A',
    );
    lines.push(hasHeaders ? `${header}2${sequenceDigit}${data}` : `${sequenceDigit}:${data}`);
  }
  return lines;
}

/** Returns the lines that an ELM327 prints for one message of the ECU at `ecuIndex`. */
export function formatMessage(
  bytes: number[],
  ecuIndex: number,
  { protocol, hasHeaders }: ResponseFormat,
): string[] {
  if (protocol === 'legacy') return [formatLegacyMessage(bytes, ecuIndex, hasHeaders)];
  return formatCanMessage(bytes, ecuIndex, hasHeaders);
}
