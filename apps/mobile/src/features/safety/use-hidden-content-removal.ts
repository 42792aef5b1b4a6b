import { maxVisibilityCheckIds } from '@penpal/contract';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { callApi } from '../../api/call-api';
import { listCachedPages, listCachedResponses } from '../../api/queries';
import { filterCachedLists } from './filter-cached-lists';

const checkIntervalMs = 5 * 60 * 1000;

function listDistinctIds(resources: { id: string }[]): string[] {
  return [...new Set(resources.map(({ id }) => id))].slice(0, maxVisibilityCheckIds);
}

async function removeHiddenContent(queryClient: QueryClient): Promise<null> {
  const memberIds = listDistinctIds([
    ...listCachedResponses(queryClient, 'getMember'),
    ...listCachedResponses(queryClient, 'listPicks').flatMap((picks) => picks.items),
    ...listCachedPages(queryClient, 'listPosts').flatMap((page) =>
      page.items.map((post) => post.author),
    ),
  ]);
  const connectionIds = listDistinctIds([
    ...listCachedPages(queryClient, 'readThread').map((page) => page.connection),
    ...listCachedPages(queryClient, 'listMailbox').flatMap((page) => page.items),
  ]);
  if (memberIds.length + connectionIds.length === 0) return null;

  const { ids } = await callApi('findHiddenIds', { memberIds, connectionIds });
  if (ids.length === 0) return null;
  filterCachedLists(queryClient, ids);
  // What is left is each query about one hidden member or connection.
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => ids.some((id) => JSON.stringify(queryKey).includes(id)),
  });
  return null;
}

/** Drops cached content that a block or restriction has hidden since, also if it is never opened again. */
export function useHiddenContentRemoval(): void {
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['findHiddenIds'],
    queryFn: () => removeHiddenContent(queryClient),
    refetchInterval: checkIntervalMs,
    gcTime: 0,
  });
}
