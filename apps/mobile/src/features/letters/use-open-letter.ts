import { useQueryClient } from '@tanstack/react-query';
import { invalidateEndpoints, updateCachedPages, useApiMutation } from '../../api/queries';

/** Opens an envelope at once, offline too, and tells the server when it can be reached. */
export function useOpenLetter() {
  const queryClient = useQueryClient();
  const markOpened = (letterId: string) =>
    updateCachedPages(queryClient, 'readThread', {}, (page) => ({
      ...page,
      items: page.items.map((letter) =>
        letter.id === letterId ? { ...letter, isUnread: false } : letter,
      ),
    }));

  return useApiMutation('openLetter', {
    networkMode: 'online',
    onMutate: ({ id }) => markOpened(id),
    onSuccess(_, { id }) {
      // A refetch that overtook this call would have sealed the letter again.
      markOpened(id);
      invalidateEndpoints(queryClient, ['getMailboxBadges', 'listMailbox']);
    },
  }).mutate;
}
