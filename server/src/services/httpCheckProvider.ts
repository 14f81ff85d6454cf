import { checkDataSchema } from '@tickover/contracts/checks';

import type { CheckProvider } from './checkProvider';
import { fetchResource, type HttpClientOptions } from './httpClient';

export function createHttpCheckProvider(options: HttpClientOptions): CheckProvider {
  return {
    async fetchCheck({ code, registration, mileage }) {
      const path = `/vehicles/${encodeURIComponent(registration)}/checks/${code}`;
      const query = mileage === null ? '' : `?mileage=${mileage}`;
      const { status, body } = await fetchResource(options, path + query);
      if (status !== 200) {
        throw new Error(`Unexpected check provider response: code=${code}, status=${status}`);
      }
      const result: unknown = JSON.parse(body);
      return checkDataSchema.parse({ code, result });
    },
  };
}
