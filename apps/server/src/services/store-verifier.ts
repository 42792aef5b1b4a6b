export type StoreEnvironment = 'Production' | 'Sandbox';

/** One billing period of a subscription, as the store described it at `signedAt`. */
export interface StoreTransaction {
  transactionId: string;
  productId: string;
  purchasedAt: Date;
  expiresAt: Date;
  /** Refunded, removed from Family Sharing, or replaced by an upgrade. */
  isRevoked: boolean;
  signedAt: Date;
}

export interface StoreRenewal {
  willRenew: boolean;
  /** The end of the billing grace period, while the store retries a failed payment. */
  graceEndsAt: Date | null;
  signedAt: Date;
}

export interface StoreEvent {
  /** With `originalTransactionId`, identifies the subscription. */
  environment: StoreEnvironment;
  originalTransactionId: string;
  /** The member id that the app attached to the purchase, if any. */
  purchaserId: string | null;
  storeTransaction: StoreTransaction;
  /** Only notifications carry it. */
  renewal?: StoreRenewal;
}

/** Each method rejects if verification is unavailable for now. */
export interface StoreVerifier {
  verifyTransaction(signedTransaction: string): Promise<StoreEvent | 'invalid'>;
  /** Resolves to 'ignored' for an authentic notification that holds no Premium transaction. */
  verifyNotification(signedPayload: string): Promise<StoreEvent | 'invalid' | 'ignored'>;
}
