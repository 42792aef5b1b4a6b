import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import { listCachedPages } from '../../api/queries';
import { filterCachedLists } from './filter-cached-lists';

function mentionsMember(query: Query, memberId: string): boolean {
  return JSON.stringify([query.queryKey, query.state.data]).includes(memberId);
}

/** Removes a blocked member from every cached response, and so from the screen and the device. */
export async function removeMemberFromCache(queryClient: QueryClient, memberId: string) {
  // A response to a request from before the block would bring the member back.
  await queryClient.cancelQueries();

  const connections = listCachedPages(queryClient, 'listMailbox')
    .flatMap((page) => page.items)
    .filter((connection) => connection.member.id === memberId);
  filterCachedLists(queryClient, [memberId, ...connections.map(({ id }) => id)]);

  for (const query of queryClient.getQueryCache().getAll()) {
    if (mentionsMember(query, memberId)) query.reset();
  }
  // Refetching the member's posts would store an empty list under their id.
  const memberPosts = { queryKey: ['listPosts', { authorId: memberId }] };
  void queryClient.invalidateQueries({ predicate: (query) => !matchQuery(memberPosts, query) });
}
