import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiQuery } from '../../api/queries';
import { useRefetchAt } from '../../api/use-refetch-at';
import { useServices } from '../../services';
import { submitTransaction } from './submit-transaction';

function useRefetchAtLapse(): void {
  const query = useApiQuery('getMe', {});
  const member = query.data?.member;
  const lapseTime = member?.isPremium ? member.premiumUntil : null;
  // getMe is refetched at quota.resetsAt anyway, and a timer longer than 24 days overflows.
  const lapsesToday = member && lapseTime && lapseTime < member.quota.resetsAt;
  useRefetchAt(query, lapsesToday ? lapseTime : undefined);
}

/** Sends unfinished transactions at launch and on reconnecting, and notices when Premium lapses. */
export function usePurchaseSync(): void {
  const { purchaseProvider } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useRefetchAtLapse();

  useEffect(() => {
    if (!isOnline) return;
    return purchaseProvider?.watchTransactions((transaction) => {
      submitTransaction(queryClient, transaction).catch((error: unknown) =>
        console.warn('submitting a transaction failed, so it stays unfinished', error),
      );
    });
  }, [purchaseProvider, queryClient, isOnline]);
}
