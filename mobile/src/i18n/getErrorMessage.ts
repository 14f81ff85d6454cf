import { ApiError } from '../services/http/ApiError';
import { namespaces } from './namespaces';

/** The `errors` section of every feature's strings, keyed by API error code. */
const errorMessages = new Map(
  Object.values(namespaces).flatMap((strings) =>
    'errors' in strings ? Object.entries<string>(strings.errors) : [],
  ),
);

/** Returns the user-facing text for an error. The error's own message is technical and is never shown. */
export function getErrorMessage(error: unknown): string {
  const knownMessage = error instanceof ApiError ? errorMessages.get(error.code) : undefined;
  return knownMessage ?? namespaces.common.errors.internal_error;
}
