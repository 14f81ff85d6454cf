const NETWORK_ERROR_CODE = 'network_error';

/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;

  constructor(message: string, status: number | null = null, code: string = NETWORK_ERROR_CODE) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, NETWORK_ERROR_CODE);
}
