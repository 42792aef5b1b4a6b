import type { QueryClient } from '@tanstack/react-query';
import { updateCachedPages, updateCachedResponses } from '../../api/queries';

/**
 * Drops the picks and posts of the members in `ids`, and the connections in `ids`. The lists keep
 * their scroll position and stay readable offline.
 */
export function filterCachedLists(queryClient: QueryClient, ids: string[]): void {
  const isKept = ({ id }: { id: string }) => !ids.includes(id);
  updateCachedResponses(queryClient, 'listPicks', {}, (picks) => ({
    ...picks,
    items: picks.items.filter(isKept),
  }));
  updateCachedPages(queryClient, 'listMailbox', {}, (page) => ({
    ...page,
    items: page.items.filter(isKept),
  }));
  updateCachedPages(queryClient, 'listPosts', {}, (page) => ({
    ...page,
    items: page.items.filter((post) => isKept(post.author)),
  }));
}
