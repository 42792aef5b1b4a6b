import type { PremiumProductId } from '@penpal/contract';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** Every price is formatted by the store, in the currency of the member's storefront. */
export type IntroOffer =
  | { kind: 'free-trial'; duration: Period }
  | { kind: 'pay-up-front' | 'pay-as-you-go'; duration: Period; price: string };

export interface Plan {
  id: PremiumProductId;
  price: string;
  period: Period;
  /** Null if the plan has none, or if this store account has used it. */
  introOffer: IntroOffer | null;
}

export interface StoreTransaction {
  signedTransaction: string;
  /** Call it only once the server has the transaction. Until then, the store delivers it again. */
  finish(): Promise<void>;
}

/** Each method rejects if the store fails or refuses. */
export interface PurchaseProvider {
  getPlans(): Promise<Plan[]>;
  /** A 'pending' purchase reaches `watchTransactions` if it is approved later. */
  purchase(
    planId: PremiumProductId,
    memberId: string,
  ): Promise<StoreTransaction | 'cancelled' | 'pending'>;
  /** Resolves to the store account's active subscriptions. */
  restore(): Promise<StoreTransaction[] | 'cancelled'>;
  /** Reports each unfinished transaction, then each new one. Returns a function that stops it. */
  watchTransactions(listener: (transaction: StoreTransaction) => void): () => void;
}
