import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { cacheStorage } from './cache-storage';
import { trimCache } from './trim-cache';

/** Increase it when a response changes shape, so that older caches are discarded. */
const cacheFormatVersion = 2;

/** Restores an account's cache into `queryClient`, and saves each change from then on. */
export function persistCache(queryClient: QueryClient, accountId: string) {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: 'query-cache',
    storage: {
      ...cacheStorage,
      // Writes are throttled, so one can still be due after sign-out.
      setItem: (key, value) => (isStopped ? undefined : cacheStorage.setItem(key, value)),
    },
    throttleTime: 500,
    serialize: (client) => JSON.stringify(trimCache(client)),
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: `${cacheFormatVersion}/${accountId}`,
    // The default would drop a query whose last refetch failed, which is the offline case.
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.options.gcTime !== 0,
    },
  });

  return {
    // An unreadable cache has been discarded, and the app starts without it.
    restoration: restoration
      .catch(() => undefined)
      .then(() => queryClient.invalidateQueries({ refetchType: 'none' })),
    stopAndErase: () => {
      isStopped = true;
      unsubscribe();
      queryClient.clear();
      void persister.removeClient();
    },
  };
}
