import type { QueryClient } from '@tanstack/react-query';
import { callApi } from '../../api/call-api';
import { invalidateEndpoints } from '../../api/queries';
import type { StoreTransaction } from '../../services/purchase-provider';
import { updateOwnMember } from '../accounts/use-own-member';

type Submission = Promise<{ isPremium: boolean }>;

const pendingSubmissions = new Map<string, Submission>();

async function sendAndFinish(queryClient: QueryClient, transaction: StoreTransaction): Submission {
  const { signedTransaction } = transaction;
  const entitlement = await callApi('submitPurchase', { signedTransaction });

  // Closing the store's sheet refetches getMe, and that response may predate the purchase.
  await queryClient.cancelQueries({ queryKey: ['getMe'] });
  updateOwnMember(queryClient, entitlement);
  invalidateEndpoints(queryClient, ['getSubscription']);

  // Premium is granted either way: the store delivers an unfinished transaction again.
  await transaction
    .finish()
    .catch((error: unknown) => console.warn('finishing a transaction failed', error));
  return entitlement;
}

/**
 * Sends a transaction to the server, then finishes it. The Paywall and `usePurchaseSync` both
 * receive each new purchase, so concurrent calls for one transaction share one request.
 */
export function submitTransaction(
  queryClient: QueryClient,
  transaction: StoreTransaction,
): Submission {
  const key = transaction.signedTransaction;
  const submission =
    pendingSubmissions.get(key) ??
    sendAndFinish(queryClient, transaction).finally(() => pendingSubmissions.delete(key));
  pendingSubmissions.set(key, submission);
  return submission;
}
