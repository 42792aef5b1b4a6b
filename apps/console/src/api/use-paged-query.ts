import type { Page } from '@penpal/contract';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { pagedQueryKey } from './query-client';

/** A list keeps its loaded pages after it unmounts, so that a return finds the same row. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { emptyPollIntervalMs }: { emptyPollIntervalMs?: number } = {},
) {
  return useInfiniteQuery({
    queryKey: [...pagedQueryKey, ...queryKey],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    gcTime: millisecondsInHour,
    staleTime: 0,
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => state.data?.pages[0]?.items.length === 0 && emptyPollIntervalMs,
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
