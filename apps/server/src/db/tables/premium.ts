import type { GeneratedAlways } from 'kysely';
import type { StoreEnvironment } from '../../services/store-verifier';

export interface PremiumTables {
  storeSubscriptions: {
    id: GeneratedAlways<string>;
    environment: StoreEnvironment;
    originalTransactionId: string;
    memberId: string | null;
  };
  storeTransactions: {
    subscriptionId: string;
    transactionId: string;
    productId: string;
    purchasedAt: Date;
    expiresAt: Date;
    isRevoked: boolean;
    signedAt: Date;
    willRenew: boolean | null;
    graceEndsAt: Date | null;
    renewalSignedAt: Date | null;
  };
  entitlements: {
    memberId: string;
    premiumUntil: Date;
  };
  aiConsents: {
    memberId: string;
    consentedAt: Date;
  };
  ideaQuotas: {
    memberId: string;
    date: string;
    count: number;
  };
}
