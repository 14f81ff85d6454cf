import { DatabaseError } from 'pg';

/** Connection exceptions, insufficient resources, and a server that is shutting down or starting up. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;
const NETWORK_ERROR_CODES: unknown[] = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** pg gives these errors no code. */
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether `error` or one of its causes is an outage of PostgreSQL, so that the same request can succeed later. */
export function isUnavailableError(error: unknown): boolean {
  if (error instanceof DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;

  const { code, syscall, message, cause }: NodeJS.ErrnoException = error;
  // A stopped server's Unix socket fails with ENOENT in `connect`.
  if (syscall === 'connect' || NETWORK_ERROR_CODES.includes(code)) return true;
  return LOST_CONNECTION_PATTERN.test(message) || isUnavailableError(cause);
}
