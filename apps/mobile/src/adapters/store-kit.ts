import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { PurchaseProvider, StoreTransaction } from '../services/purchase-provider';
import { fetchPlans } from './store-kit-plans';

function hasErrorCode(error: unknown, codes: ErrorCode[]): boolean {
  return error instanceof Object && 'code' in error && codes.some((code) => code === error.code);
}

/** Returns null for a purchase that is not paid yet. */
function convertToTransaction(purchase: Purchase): StoreTransaction | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    // On iOS, purchaseToken is the transaction's JWS.
    signedTransaction: purchase.purchaseToken,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

/** expo-iap reports the result of `requestPurchase` through its two listeners. */
async function requestSubscription(sku: string, appAccountToken: string): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      const handlePurchase = (purchase: Purchase) => {
        if (purchase.productId === sku) resolve(purchase);
      };
      listeners.push(
        // Buying an active plan again repeats its transaction, which deduplication would drop.
        purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
        purchaseErrorListener(reject),
      );
      requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } })
        .then((result) => {
          // A plan change that starts at the next renewal yields the current plan's transaction.
          const [purchase] = [result].flat();
          if (purchase) resolve(purchase);
        })
        .catch(reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

/** Undefined on Android, which has no App Store. Connects to StoreKit on first use. */
export function createStoreKitProvider(): PurchaseProvider | undefined {
  if (Platform.OS !== 'ios') return undefined;
  let connection: Promise<unknown> | null = null;

  function connectToStore(): Promise<unknown> {
    connection ??= initConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    async getPlans() {
      await connectToStore();
      return fetchPlans();
    },

    async purchase(planId, memberId) {
      await connectToStore();
      try {
        return convertToTransaction(await requestSubscription(planId, memberId)) ?? 'pending';
      } catch (error) {
        if (hasErrorCode(error, [ErrorCode.UserCancelled])) return 'cancelled';
        if (hasErrorCode(error, [ErrorCode.DeferredPayment, ErrorCode.Pending])) return 'pending';
        throw error;
      }
    },

    async restore() {
      await connectToStore();
      try {
        await restorePurchases();
      } catch (error) {
        if (hasErrorCode(error, [ErrorCode.UserCancelled])) return 'cancelled';
        throw error;
      }
      const purchases = await getAvailablePurchases();
      return purchases.map(convertToTransaction).filter((transaction) => transaction !== null);
    },

    watchTransactions(listener) {
      let isWatching = true;
      const reportPurchase = (purchase: Purchase) => {
        const transaction = convertToTransaction(purchase);
        if (transaction && isWatching) listener(transaction);
      };
      const subscription = purchaseUpdatedListener(reportPurchase);
      connectToStore()
        .then(() => getPendingTransactionsIOS())
        .then((purchases) => purchases.forEach(reportPurchase))
        .catch((error: unknown) => console.warn('listing unfinished transactions failed', error));

      return () => {
        isWatching = false;
        subscription.remove();
      };
    },
  };
}
