import type { Page } from '@penpal/contract';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
