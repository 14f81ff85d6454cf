import { parseHex, readUnsigned } from './bytes';
import { ObdError } from './ObdError';

export interface ResponseFormat {
  protocol: 'can' | 'legacy';
  hasHeaders: boolean;
}

export interface EcuMessage {
  /** Empty when headers are off. */
  address: string;
  bytes: number[];
}

/** An ISO 15765-2 frame. Every line of a legacy protocol is a `single` frame. */
type Frame = EcuMessage &
  (
    | { type: 'single' }
    | { type: 'first'; byteCount: number }
    | { type: 'consecutive'; sequenceNumber: number }
  );

const CAN_HEADER_PATTERN = /^(7E[89A-F]|18DAF1[0-9A-F]{2})(.+)$/;
const LEGACY_HEADER_LENGTH = 3;
const SEQUENCE_MODULUS = 16;

function parseCanFrame(line: string): Frame | null {
  const [, address = '', hex = ''] = CAN_HEADER_PATTERN.exec(line) ?? [];
  const [controlByte, ...bytes] = parseHex(hex) ?? [];
  if (controlByte === undefined) return null;

  const lowNibble = controlByte & 0x0f;
  switch (controlByte >> 4) {
    case 0:
      return bytes.length < lowNibble ? null : { type: 'single', address, bytes: bytes.slice(0, lowNibble) };
    case 1:
      return {
        type: 'first',
        address,
        byteCount: readUnsigned([lowNibble, ...bytes.slice(0, 1)]),
        bytes: bytes.slice(1),
      };
    case 2:
      return { type: 'consecutive', address, sequenceNumber: lowNibble, bytes };
    default:
      return null;
  }
}

/** The header's last byte is the sender, and the line's last byte is a checksum that the adapter has verified. */
function parseLegacyFrame(line: string): Frame | null {
  const bytes = parseHex(line)?.slice(LEGACY_HEADER_LENGTH, -1);
  return bytes?.length ? { type: 'single', address: line.slice(4, 6), bytes } : null;
}

/** A multi-frame message is a three-digit length, followed by lines numbered from `0:`. */
function parseHeaderlessFrame(line: string): Frame | null {
  if (/^[0-9A-F]{3}$/.test(line))
    return { type: 'first', address: '', byteCount: parseInt(line, 16), bytes: [] };

  const [, sequenceDigit, hex = ''] = /^(?:([0-9A-F]):)?(.*)$/.exec(line) ?? [];
  const bytes = parseHex(hex);
  if (!bytes) return null;
  if (!sequenceDigit) return { type: 'single', address: '', bytes };
  return { type: 'consecutive', address: '', sequenceNumber: parseInt(sequenceDigit, 16), bytes };
}

function parseFrame(line: string, { protocol, hasHeaders }: ResponseFormat): Frame | null {
  if (!hasHeaders) return parseHeaderlessFrame(line);
  return protocol === 'can' ? parseCanFrame(line) : parseLegacyFrame(line);
}

/** Joins each ECU's frames, which may be interleaved. Throws if a frame is missing. */
function assembleMessages(frames: Frame[]): EcuMessage[] {
  const messages: EcuMessage[] = [];
  const partialMessages = new Map<string, { bytes: number[]; byteCount: number; frameCount: number }>();

  for (const frame of frames) {
    const { address, bytes } = frame;
    const partial = partialMessages.get(address);

    if (frame.type === 'single') {
      messages.push({ address, bytes });
    } else if (frame.type === 'first') {
      if (partial) throw new ObdError('INCOMPLETE_RESPONSE');
      // A headerless length line has no data: the first frame's data follows as line 0.
      const frameCount = bytes.length > 0 ? 1 : 0;
      partialMessages.set(address, { bytes, byteCount: frame.byteCount, frameCount });
    } else {
      if (!partial || frame.sequenceNumber !== partial.frameCount % SEQUENCE_MODULUS) {
        throw new ObdError('INCOMPLETE_RESPONSE');
      }
      partial.bytes.push(...bytes);
      partial.frameCount += 1;
      if (partial.bytes.length >= partial.byteCount) {
        messages.push({ address, bytes: partial.bytes.slice(0, partial.byteCount) });
        partialMessages.delete(address);
      }
    }
  }

  if (partialMessages.size > 0) throw new ObdError('INCOMPLETE_RESPONSE');
  return messages;
}

/** Returns the messages in address order, which puts the engine ECU first. */
export function parseMessages(lines: string[], format: ResponseFormat) {
  const frames = lines.flatMap((line) => parseFrame(line, format) ?? []);
  const getRank = ({ address }: EcuMessage) => parseInt(address || '0', 16);
  return {
    messages: assembleMessages(frames).sort((first, second) => getRank(first) - getRank(second)),
    hasCorruptLine: frames.length < lines.length,
  };
}
