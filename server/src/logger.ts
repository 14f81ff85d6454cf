import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_ADDRESS_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

export interface SerializedError {
  message: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

/** Omits personal data: Drizzle's messages list the query parameters, and SMTP replies quote the recipient. */
export function serializeError(error: unknown): SerializedError {
  if (error instanceof DrizzleQueryError) {
    return { message: `Failed query: ${error.query}`, cause: serializeError(error.cause) };
  }
  if (!(error instanceof Error)) return { message: redactEmailAddresses(String(error)) };

  return {
    message: redactEmailAddresses(error.message),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack && redactEmailAddresses(error.stack),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, which can hold a token. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
