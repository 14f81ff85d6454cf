import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isUnavailableError } from '../database/isUnavailableError';
import { ApiError } from './apiError';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;

  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError(status, 'payload_too_large', error.message);
  if (status < 500) return new ApiError(status, 'validation_failed', error.message);
  // The phone retries an upload without limit after a 503, but not after a 500.
  if (isUnavailableError(error)) return new ApiError(503, 'service_unavailable', 'PostgreSQL is unreachable');
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, headers } = toApiError(error);
  if (status >= 500 && !(error instanceof ApiError)) request.log.error({ err: error }, 'Request failed');
  reply.status(status).headers(headers).send({ error: { code, message } });
}

export function handleNotFound(request: FastifyRequest): never {
  throw new ApiError(404, 'not_found', `No route matches the request: method=${request.method}`);
}
