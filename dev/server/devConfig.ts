import { randomUUID } from 'node:crypto';

import type { ServerConfig } from '@tickover/server/config';

import { getStateDirectory } from './databases';

export function createDevConfig(databaseUrl: string): ServerConfig {
  return {
    databaseUrl,
    databasePoolSize: 8,
    dataDirectory: getStateDirectory({ databaseUrl }, 'data'),
    publicUrl: 'http://localhost',
    signInCodeSecret: randomUUID(),
    // Every local caller has the same loopback address.
    signInClientLimit: 100_000,
    vehicleSyncConcurrency: 4,
    stores: ['appStore', 'googlePlay'],
    hasCheckProvider: true,
  };
}
