import type { PremiumProductId } from '@penpal/contract';
import type {
  Plan,
  PurchaseProvider,
  StoreTransaction,
} from '@penpal/mobile/src/services/purchase-provider';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';

/** Store 'cancelled', 'pending' or 'refused' under this key to make purchases end that way. */
const outcomeKey = 'sandbox-store/outcome';
const latestTransactionKey = 'sandbox-store/latest-transaction';
const unfinishedTransactionKey = 'sandbox-store/unfinished-transaction';

const samplePlans: Plan[] = [
  {
    id: 'penpalletter.premium.monthly',
    price: '$3.99',
    period: { unit: 'month', count: 1 },
    introOffer: null,
  },
  {
    id: 'penpalletter.premium.quarterly',
    price: '$9.99',
    period: { unit: 'month', count: 3 },
    introOffer: null,
  },
  {
    id: 'penpalletter.premium.yearly',
    price: '$29.99',
    period: { unit: 'year', count: 1 },
    introOffer: { kind: 'free-trial', duration: { unit: 'week', count: 1 } },
  },
];

const monthCountsByPlanId: Record<PremiumProductId, number> = {
  'penpalletter.premium.monthly': 1,
  'penpalletter.premium.quarterly': 3,
  'penpalletter.premium.yearly': 12,
};

function createTransaction(signedTransaction: string): StoreTransaction {
  return { signedTransaction, finish: () => AsyncStorage.removeItem(unfinishedTransactionKey) };
}

/** Grants every purchase. Its transactions are unsigned, so only the dev server accepts them. */
export const sandboxPurchaseProvider: PurchaseProvider = {
  getPlans: () => Promise.resolve(samplePlans),

  async purchase(planId, memberId) {
    const outcome = await AsyncStorage.getItem(outcomeKey);
    if (outcome === 'cancelled' || outcome === 'pending') return outcome;
    if (outcome === 'refused') throw new Error(`purchase refused, because ${outcomeKey} is set`);

    const payload = JSON.stringify({
      type: 'purchase',
      user_id: memberId,
      expiration_at_ms: addMonths(Date.now(), monthCountsByPlanId[planId]).getTime(),
      product_id: planId,
      event_at_ms: Date.now(),
    });
    await AsyncStorage.setItem(latestTransactionKey, payload);
    await AsyncStorage.setItem(unfinishedTransactionKey, payload);
    return createTransaction(payload);
  },

  async restore() {
    const payload = await AsyncStorage.getItem(latestTransactionKey);
    return payload ? [createTransaction(payload)] : [];
  },

  watchTransactions(listener) {
    let isWatching = true;
    void AsyncStorage.getItem(unfinishedTransactionKey).then((payload) => {
      if (payload && isWatching) listener(createTransaction(payload));
    });
    return () => {
      isWatching = false;
    };
  },
};
