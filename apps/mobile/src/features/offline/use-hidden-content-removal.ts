import { maxVisibilityCheckIds } from '@penpal/contract';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { callApi } from '../../api/call-api';
import { listCachedPages, listCachedResponses } from '../../api/queries';
import { cacheConnection } from '../letters/letter-cache';
import { filterCachedLists } from '../safety/filter-cached-lists';

const checkIntervalMs = 5 * 60 * 1000;

function listDistinctIds(resources: { id: string }[]): string[] {
  return [...new Set(resources.map(({ id }) => id))].slice(0, maxVisibilityCheckIds);
}

/** A pen pal who has left keeps their thread, but not their name, country or photo. */
async function refetchConnection(queryClient: QueryClient, id: string): Promise<void> {
  const { connection } = await callApi('readThread', { id });
  cacheConnection(queryClient, connection);
}

async function removeHiddenContent(queryClient: QueryClient): Promise<null> {
  const connections = [
    ...listCachedPages(queryClient, 'readThread').map((page) => page.connection),
    ...listCachedPages(queryClient, 'listMailbox').flatMap((page) => page.items),
  ];
  const connectionsWithProfile = connections.filter(({ actions }) =>
    actions.includes('view_profile'),
  );
  const connectionIds = listDistinctIds(connections);
  const memberIds = listDistinctIds([
    ...connectionsWithProfile.map((connection) => connection.member),
    ...listCachedResponses(queryClient, 'getMember'),
    ...listCachedResponses(queryClient, 'listPicks').flatMap((picks) => picks.items),
    ...listCachedPages(queryClient, 'listPosts').flatMap((page) =>
      page.items.map((post) => post.author),
    ),
  ]);
  if (memberIds.length + connectionIds.length === 0) return null;

  const { ids } = await callApi('findHiddenIds', { memberIds, connectionIds });
  if (ids.length === 0) return null;
  filterCachedLists(queryClient, ids);
  // What is left is each query about one hidden member or connection.
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => ids.some((id) => JSON.stringify(queryKey).includes(id)),
  });
  const changedConnections = connectionsWithProfile.filter(
    ({ id, member }) => ids.includes(member.id) && !ids.includes(id),
  );
  for (const id of listDistinctIds(changedConnections)) await refetchConnection(queryClient, id);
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
