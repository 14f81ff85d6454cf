import { formatHexByte } from './bytes';
import { parseMessages, type EcuMessage, type ResponseFormat } from './frames';
import { isUnsupportedError, ObdError } from './ObdError';

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE = 0x7f;
const RESPONSE_PENDING = 0x78;

interface PayloadQuery {
  mode: number;
  /** The request bytes that the response repeats after its mode, such as the PID. */
  echoedBytes?: number[];
  minByteCount?: number;
  /** Rejects the whole response when one ECU's part is corrupt or refused. */
  requiresEveryEcu?: boolean;
}

function isPending({ bytes }: EcuMessage): boolean {
  return bytes[0] === NEGATIVE_RESPONSE && bytes[2] === RESPONSE_PENDING;
}

/** "Response pending" is an error only when the same ECU sends nothing else. */
function listNegativeResponses(messages: EcuMessage[], mode: number): ObdError[] {
  const finishedAddresses = messages.filter((message) => !isPending(message)).map(({ address }) => address);
  return messages
    .filter(({ bytes }) => bytes[0] === NEGATIVE_RESPONSE && bytes[1] === mode)
    .filter((message) => !(isPending(message) && finishedAddresses.includes(message.address)))
    .map(({ bytes }) => new ObdError(`NEGATIVE_RESPONSE_${formatHexByte(bytes[2] ?? 0)}`));
}

/** Returns the data of each positive response to `query`, after its mode and echoed bytes. Throws if there is none. */
export function selectPayloads(lines: string[], format: ResponseFormat, query: PayloadQuery): number[][] {
  const { mode, echoedBytes = [], minByteCount = 0, requiresEveryEcu = false } = query;
  const { messages, hasCorruptLine } = parseMessages(lines, format);
  const prefix = [mode + POSITIVE_RESPONSE_OFFSET, ...echoedBytes];
  const payloads = messages
    .filter(({ bytes }) => prefix.every((byte, index) => bytes[index] === byte))
    .map(({ bytes }) => bytes.slice(prefix.length));

  const errors = listNegativeResponses(messages, mode);
  if (hasCorruptLine) errors.unshift(new ObdError('MALFORMED_RESPONSE'));
  if (payloads.length === 0) throw errors[0] ?? new ObdError('UNEXPECTED_RESPONSE');

  const ecuError = errors.find((error) => !isUnsupportedError(error));
  if (requiresEveryEcu && ecuError) throw ecuError;
  if (payloads.some((payload) => payload.length < minByteCount)) throw new ObdError('INCOMPLETE_RESPONSE');
  return payloads;
}
