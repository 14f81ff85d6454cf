/** Messages that an ELM327 prints in place of, or after, a response. The first match applies. */
export const ADAPTER_ERROR_PATTERNS = [
  ['UNABLE_TO_CONNECT', /UNABLETOCONNECT|BUSINIT:?\.*ERROR/],
  ['DATA_ERROR', /DATAERROR/],
  ['RX_ERROR', /RXERROR/],
  ['BUFFER_FULL', /BUFFERFULL/],
  ['STOPPED', /STOPPED/],
  ['CAN_ERROR', /CANERROR/],
  ['BUS_ERROR', /BUSERROR/],
  ['BUS_BUSY', /BUSBUSY/],
  ['FB_ERROR', /FBERROR/],
  ['LV_RESET', /LVRESET/],
  ['INTERNAL_ERROR', /^ERR\d\d/],
  ['ACT_ALERT', /ACTALERT/],
  ['LP_ALERT', /LPALERT/],
  ['NO_DATA', /NODATA/],
  ['UNKNOWN_COMMAND', /^\?$/],
] as const;

export type ObdErrorCode =
  | (typeof ADAPTER_ERROR_PATTERNS)[number][0]
  /** Ends with the ECU's response code, in hexadecimal. */
  | `NEGATIVE_RESPONSE_${string}`
  | 'MALFORMED_RESPONSE'
  | 'INCOMPLETE_RESPONSE'
  /** A well-formed response to a different command. */
  | 'UNEXPECTED_RESPONSE'
  | 'NOT_AN_ADAPTER'
  | 'TIMEOUT'
  | 'DISCONNECTED';

export class ObdError extends Error {
  readonly code: ObdErrorCode;

  constructor(code: ObdErrorCode) {
    super(`OBD command failed: code=${code}`);
    this.name = 'ObdError';
    this.code = code;
  }
}

export function hasObdErrorCode(error: unknown, ...codes: ObdErrorCode[]): boolean {
  return error instanceof ObdError && codes.includes(error.code);
}

/** The adapter or the vehicle does not have the requested data. */
export function isUnsupportedError(error: unknown): boolean {
  return hasObdErrorCode(
    error,
    'NO_DATA',
    'UNKNOWN_COMMAND',
    'NEGATIVE_RESPONSE_11',
    'NEGATIVE_RESPONSE_12',
    'NEGATIVE_RESPONSE_31',
  );
}

/** The response was damaged or the ECU was busy, so the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  return hasObdErrorCode(
    error,
    'DATA_ERROR',
    'RX_ERROR',
    'BUFFER_FULL',
    'STOPPED',
    'MALFORMED_RESPONSE',
    'INCOMPLETE_RESPONSE',
    'NEGATIVE_RESPONSE_21',
    'NEGATIVE_RESPONSE_78',
  );
}

/** A rejection handler that turns "not supported" into null. */
export function ignoreUnsupported(error: unknown): null {
  if (isUnsupportedError(error)) return null;
  throw error;
}

/** A rejection handler for optional data, which also turns a damaged or refused response into null. */
export function ignoreUnavailable(error: unknown): null {
  if (isTransientError(error) || hasObdErrorCode(error, 'NEGATIVE_RESPONSE_22')) return null;
  return ignoreUnsupported(error);
}
