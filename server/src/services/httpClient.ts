const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** Sends a GET for `path`, which follows `baseUrl`. `timeoutMs` also covers reading the body. */
export async function fetchResource(
  { baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: HttpClientOptions,
  path: string,
): Promise<{ status: number; body: string }> {
  const headers = new Headers({ accept: 'application/json' });
  if (apiKey) headers.set('authorization', `Bearer ${apiKey}`);

  const response = await fetch(baseUrl + path, { headers, signal: AbortSignal.timeout(timeoutMs) });
  return { status: response.status, body: await response.text() };
}
