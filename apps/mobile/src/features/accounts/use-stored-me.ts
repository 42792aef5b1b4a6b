import type { Me } from '@penpal/contract';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AccountStorage } from '../../api/account-storage';

// No screen opens without the member. The system may purge the query cache, so a copy is kept
// beside the drafts, which must stay reachable offline.
const storageKey = 'me';
const queryKey = ['getMe', {}];

export async function restoreStoredMe(
  queryClient: QueryClient,
  storage: AccountStorage,
  isCurrentAccount: () => boolean,
) {
  const me = await storage.readItem<Me>(storageKey);
  if (me && isCurrentAccount() && !queryClient.getQueryData(queryKey))
    queryClient.setQueryData(queryKey, me, { updatedAt: 0 });
}

export function deleteStoredMe(storage: AccountStorage): void {
  void storage.writeItem(storageKey, null);
}

export function useStoredMe(storage: AccountStorage | null, me: Me | undefined): void {
  useEffect(() => {
    // A failed write only loses the copy.
    if (me?.member) storage?.writeItem(storageKey, me).catch(() => undefined);
  }, [storage, me]);
}
