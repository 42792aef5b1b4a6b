import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createAccountStorage, type AccountStorage } from '../../api/account-storage';
import { persistCache } from '../../api/persist-cache';
import { restoreSession, useSession } from '../../api/session';
import { deleteStoredMe, restoreStoredMe } from './use-stored-me';

interface OpenAccount {
  id: string;
  storage: AccountStorage;
  closeCache: () => void;
  isCacheRestored: boolean;
}

const useOpenAccount = create<{ account: OpenAccount | null }>(() => ({ account: null }));

async function switchAccount(queryClient: QueryClient, accountId: string | null): Promise<void> {
  const previousAccount = useOpenAccount.getState().account;
  if ((previousAccount?.id ?? null) === accountId) return;
  if (previousAccount) {
    previousAccount.closeCache();
    deleteStoredMe(previousAccount.storage);
  }
  if (!accountId) {
    useOpenAccount.setState({ account: null });
    return;
  }

  const cache = persistCache(queryClient, accountId);
  const account = {
    id: accountId,
    storage: createAccountStorage(accountId),
    closeCache: cache.stopAndErase,
    isCacheRestored: false,
  };
  useOpenAccount.setState({ account });
  const isCurrentAccount = () => useOpenAccount.getState().account === account;
  await cache.restoration;
  await restoreStoredMe(queryClient, account.storage, isCurrentAccount);
  if (isCurrentAccount()) {
    useOpenAccount.setState({ account: { ...account, isCacheRestored: true } });
  }
}

/** Opens the signed-in account's cache and storage, and closes them when its session ends. */
export function useAccount(): { isLoading: boolean; storage: AccountStorage | null } {
  const queryClient = useQueryClient();
  const isSessionRestored = useSession((session) => session.isRestored);
  const accountId = useSession((session) => session.accountId);
  const { account } = useOpenAccount();

  useEffect(() => {
    void restoreSession();
    // Follows a sign-in or sign-out in another browser tab.
    return focusManager.subscribe(() => void restoreSession());
  }, []);
  useEffect(() => void switchAccount(queryClient, accountId), [queryClient, accountId]);

  if (accountId === null)
    return { isLoading: !isSessionRestored || account !== null, storage: null };
  const isReady = account?.id === accountId && account.isCacheRestored;
  return { isLoading: !isReady, storage: isReady ? account.storage : null };
}
