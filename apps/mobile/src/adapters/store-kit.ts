import type { PurchaseProvider } from '../services/purchase-provider';

/** Android and browsers have no App Store. See store-kit.ios.ts. */
export function createStoreKitProvider(): PurchaseProvider | undefined {
  return undefined;
}
