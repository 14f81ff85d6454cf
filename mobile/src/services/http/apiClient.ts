import { errorResponseSchema } from '@tickover/contracts/common';
import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { Services } from '../services';
import { ApiError } from './ApiError';

/** Longer than the server's 15 s register timeout, so that its error response arrives first. */
const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = AxiosInstance;

interface SessionCallbacks {
  getToken: () => string | null;
  /** Called when the server refuses the current token. */
  onTokenRejected?: () => void;
}

function toApiError({ response, message }: AxiosError): ApiError {
  if (!response) return new ApiError(message);

  const body = errorResponseSchema.safeParse(response.data).data;
  return new ApiError(body?.error.message ?? message, response.status, body?.error.code ?? 'internal_error');
}

export function createApiClient(
  services: Services,
  { getToken, onTokenRejected }: SessionCallbacks,
): ApiClient {
  const api = axios.create({
    baseURL: services.config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
  });

  api.interceptors.request.use((request) => {
    const token = getToken();
    if (token !== null) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });

  api.interceptors.response.use(undefined, (error: AxiosError) => {
    const apiError = toApiError(error);
    // A late response to an earlier session's request must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (apiError.code === 'unauthenticated' && usedCurrentToken) onTokenRejected?.();
    throw apiError;
  });

  return api;
}
