import type { Connection } from '@penpal/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createPagesOptions } from '../../api/queries';

const maxPrefetchedThreadCount = 10;

async function prefetchThread(queryClient: QueryClient, { id, lastLetter }: Connection) {
  const options = createPagesOptions('readThread', { id });
  const cachedLetter = queryClient.getQueryData(options.queryKey)?.pages[0]?.connection.lastLetter;
  // The preview is null until a letter in transit arrives.
  if (cachedLetter?.id === lastLetter?.id && cachedLetter?.preview === lastLetter?.preview) return;
  await queryClient.prefetchInfiniteQuery({ ...options, staleTime: 0 });
}

/** Caches the pen pals and their latest threads, which then open at once, and offline too. */
export async function prefetchMailbox(queryClient: QueryClient): Promise<void> {
  const options = createPagesOptions('listMailbox', { segment: 'pen-pals' });
  await queryClient.prefetchInfiniteQuery(options);
  const connections = queryClient.getQueryData(options.queryKey)?.pages[0]?.items ?? [];
  for (const connection of connections.slice(0, maxPrefetchedThreadCount)) {
    await prefetchThread(queryClient, connection);
  }
}
