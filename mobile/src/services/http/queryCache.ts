import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../device/keyValueStore';

const STALE_TIME_MS = 30_000;
const PERSIST_THROTTLE_MS = 250;
const CACHE_FORMAT_VERSION = '1';

/** Spread into the options of a query whose result must not be stored on the phone, such as a search. */
export const TRANSIENT_QUERY = { gcTime: 5 * 60_000, meta: { isTransient: true } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, staleTime: STALE_TIME_MS, retry: false },
      // An offline mutation fails at once with a message, instead of pausing until the connection returns.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createPersistOptions(storage: KeyValueStore): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache', throttleTime: PERSIST_THROTTLE_MS }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default stores only successful queries, which drops cached data after one failed refetch.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
      shouldDehydrateMutation: () => false,
    },
  };
}
