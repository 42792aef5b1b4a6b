// A double of expo-iap's native module, written from the library's types and its Swift bridge.
import { EventEmitter } from 'node:events';

const nativeEvents = new EventEmitter();

export function buildProduct(planName, displayPrice, periodCount, periodUnit, introOffer?) {
  return {
    id: `penpalletter.premium.${planName}`,
    platform: 'ios',
    type: 'subs',
    displayPrice,
    subscriptionGroupIdIOS: 'premium-group',
    subscriptionPeriodNumberIOS: String(periodCount),
    subscriptionPeriodUnitIOS: periodUnit,
    subscriptionOffers: introOffer ? [{ type: 'introductory', ...introOffer }] : [],
  };
}

function createStoreKitState() {
  return {
    products: [buildProduct('monthly', '3,99 €', 1, 'month')],
    isEligibleForIntroOffer: true,
    /** The error code with which the payment sheet ends, or null for a payment. */
    paymentErrorCode: null,
    purchases: [],
    finishedIds: [],
  };
}

export const storeKit = createStoreKitState();

export function resetStoreKit() {
  Object.assign(storeKit, createStoreKitState());
}

/** Adds an unfinished purchase, signed under the root that the backend trusts. */
export async function addPurchase(appAccountToken, productId = 'penpalletter.premium.monthly') {
  const expiresDate = Date.parse('2090-03-04T12:00:00Z');
  const transaction = backend.buildTransaction({ appAccountToken, productId, expiresDate });
  const purchase = {
    id: transaction.transactionId,
    transactionId: transaction.transactionId,
    transactionDate: transaction.purchaseDate,
    productId,
    appAccountToken,
    store: 'apple',
    quantity: 1,
    isAutoRenewing: true,
    purchaseState: 'purchased',
    purchaseToken: await backend.appStore.signPayload(transaction),
  };
  storeKit.purchases.push(purchase);
  return purchase;
}

export function emitPurchase(purchase) {
  nativeEvents.emit('purchase-updated', purchase);
}

export const storeKitModule = {
  addListener(eventName, listener) {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  },
  initConnection: async () => true,
  fetchProducts: async () => storeKit.products,
  isEligibleForIntroOfferIOS: async () => storeKit.isEligibleForIntroOffer,
  async requestPurchase({ request: { apple } }) {
    if (storeKit.paymentErrorCode) {
      const error = { code: storeKit.paymentErrorCode, productId: apple.sku };
      nativeEvents.emit('purchase-error', error);
      throw Object.assign(new Error('purchase failed'), error);
    }
    const purchase = await addPurchase(apple.appAccountToken, apple.sku);
    emitPurchase(purchase);
    return purchase;
  },
  finishTransaction: async (purchase) => storeKit.finishedIds.push(purchase.id),
  getPendingTransactionsIOS: async () =>
    storeKit.purchases.filter((purchase) => !storeKit.finishedIds.includes(purchase.id)),
  syncIOS: async () => true,
  getAvailableItems: async () => storeKit.purchases,
};
