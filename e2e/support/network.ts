import type { Page } from 'playwright-core';

/** Answers each request that matches `urlPattern` with an API error. */
export async function respondWithError(
  page: Page,
  urlPattern: string,
  status = 500,
  code = 'internal_error',
): Promise<void> {
  const json = { error: { code, message: 'Simulated error' } };
  await page.route(urlPattern, (route) => route.fulfill({ status, json }));
}

/** Never answers a request that matches `urlPattern`, which holds a screen in its loading state. */
export async function leavePending(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, () => undefined);
}

/** Replaces fields of the server's JSON response to each request that matches `urlPattern`. */
export async function overrideResponse(page: Page, urlPattern: string, overrides: object): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...((await response.json()) as object), ...overrides } });
  });
}

export function respondWithNoItems(page: Page, urlPattern: string): Promise<void> {
  return overrideResponse(page, urlPattern, { items: [], nextCursor: null });
}
