import { once } from 'node:events';

import type { App } from './http/types';

const IDLE_CHECK_INTERVAL_MS = 100;

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}

/** Waits for the requests in progress. Their keep-alive connections would otherwise stay open for 72 seconds more. */
export async function closeApp(app: App): Promise<void> {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close().finally(() => clearInterval(timer));
}
