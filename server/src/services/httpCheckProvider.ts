import { checkDataSchema } from '@tickover/contracts/checks';

import type { CheckProvider } from './checkProvider';

const DEFAULT_TIMEOUT_MS = 15_000;

interface HttpCheckProviderOptions {
  baseUrl: string;
  apiKey?: string;
  timeoutMs?: number;
}

export function createHttpCheckProvider({
  baseUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpCheckProviderOptions): CheckProvider {
  return {
    async fetchCheck({ code, registration, mileage }) {
      const url = new URL(`${baseUrl}/vehicles/${encodeURIComponent(registration)}/checks/${code}`);
      if (mileage !== null) url.searchParams.set('mileage', String(mileage));

      const response = await fetch(url, {
        headers: { accept: 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await response.text();
      if (response.status !== 200) {
        throw new Error(`Unexpected check provider response: code=${code}, status=${response.status}`);
      }
      const result: unknown = JSON.parse(body);
      return checkDataSchema.parse({ code, result });
    },
  };
}
