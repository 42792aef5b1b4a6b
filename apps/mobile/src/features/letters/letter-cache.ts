import type { Connection, Letter } from '@penpal/contract';
import type { QueryClient } from '@tanstack/react-query';
import { invalidateEndpoints, updateCachedPages } from '../../api/queries';

/** Shows a changed connection at once, and marks the lists that it may have moved between stale. */
export function cacheConnection(queryClient: QueryClient, connection: Connection): void {
  updateCachedPages(queryClient, 'readThread', { id: connection.id }, (page) => ({
    ...page,
    connection,
  }));
  updateCachedPages(queryClient, 'listMailbox', {}, (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === connection.id ? connection : item)),
  }));
  invalidateEndpoints(queryClient, ['listMailbox', 'getMember', 'listPicks']);
}

export function cacheSentLetter(queryClient: QueryClient, letter: Letter): void {
  updateCachedPages(queryClient, 'readThread', { id: letter.connectionId }, (page, pageIndex) => {
    const otherLetters = page.items.filter((item) => item.id !== letter.id);
    return { ...page, items: pageIndex === 0 ? [letter, ...otherLetters] : otherLetters };
  });
}
