import { DAY_MS, MINUTE_MS } from '@elsesaid/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { ApiError } from '../api/apiError';
import { serializeQueryCache } from './serializeQueryCache';
import { getUserStorage } from './userStorage';

/** Increase this when the shape of any cached query changes. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 30 * DAY_MS;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of device storage. */
      isPersisted?: boolean;
      /** True makes the query the last to be evicted from device storage. */
      isPinned?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a request fails at once instead of pausing, so that every screen can say so.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: MINUTE_MS,
      // A collected query would also leave device storage, whose size `serializeQueryCache` bounds.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.kind === 'server',
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Restores the user's cached queries, and stores later changes until the returned function is called. */
export async function persistQueryCache(userId: string): Promise<() => void> {
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: getUserStorage(userId),
      key: 'queries',
      serialize: serializeQueryCache,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  });
  // The library discards an unreadable cache before it rejects, and the app then starts without one.
  await restoration.catch(() => undefined);
  return stopPersisting;
}
