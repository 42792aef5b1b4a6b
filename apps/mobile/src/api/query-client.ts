import { isRefusal, UnreachableError } from '@penpal/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // The server has hidden this resource, so the cached copy must go too.
        if (isRefusal(error, 'not_found')) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 5000,
        refetchOnReconnect: 'always',
        // Unused data stays for offline reading. persistCache bounds what outlives the process.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 2 && (error instanceof UnreachableError || isRefusal(error, 'overloaded')),
      },
      // A mutation fails while offline, so that nothing is queued to send by itself.
      mutations: { networkMode: 'always' },
    },
  });
}
