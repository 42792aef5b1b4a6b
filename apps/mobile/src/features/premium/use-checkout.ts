import { isRefusal, UnreachableError, type PremiumProductId } from '@penpal/contract';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { describeError } from '../../api/error-messages';
import type { PurchaseProvider, StoreTransaction } from '../../services/purchase-provider';
import { useOwnMember } from '../accounts/use-own-member';
import { submitTransaction } from './submit-transaction';

export type CheckoutAction = { type: 'buy'; planId: PremiumProductId } | { type: 'restore' };

export const messagesByOutcome = {
  unlocked: 'Premium is unlocked. Thank you.',
  cancelled: 'Cancelled. Nothing has changed, and you have not been charged.',
  pending:
    'Your purchase is waiting for approval. Nothing has changed yet; Premium will unlock once it is approved.',
  inactive: 'We found no active subscription for this Apple Account. Nothing has changed.',
};

type CheckoutOutcome = keyof typeof messagesByOutcome;

export function describeCheckoutError(error: Error): string {
  if (error instanceof UnreachableError || isRefusal(error, 'store_unavailable', 'overloaded')) {
    return "The App Store has your purchase, but we couldn't confirm it just now. We'll try again when you next open the app, or you can tap Restore.";
  }
  if (isRefusal(error)) return describeError(error);
  return "The App Store couldn't complete that. Nothing has changed; please try again.";
}

async function submitTransactions(
  queryClient: QueryClient,
  transactions: StoreTransaction[],
): Promise<CheckoutOutcome> {
  for (const transaction of transactions) {
    const { isPremium } = await submitTransaction(queryClient, transaction);
    if (isPremium) return 'unlocked';
  }
  return 'inactive';
}

export function useCheckout(purchaseProvider: PurchaseProvider) {
  const queryClient = useQueryClient();
  const member = useOwnMember();
  return useMutation({
    async mutationFn(action: CheckoutAction): Promise<CheckoutOutcome> {
      const result =
        action.type === 'buy'
          ? await purchaseProvider.purchase(action.planId, member.id)
          : await purchaseProvider.restore();
      if (result === 'cancelled' || result === 'pending') return result;
      return submitTransactions(queryClient, [result].flat());
    },
  });
}
