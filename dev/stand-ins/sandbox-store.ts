import { idSchema, premiumProductIds } from '@penpal/contract';
import type { StoreEvent, StoreVerifier } from '@penpal/server/services/store-verifier';
import * as z from 'zod';

const epochMsSchema = z
  .number()
  .min(0)
  .max(Date.UTC(9999, 11, 31));

export const sandboxEventSchema = z.object({
  type: z.enum(['purchase', 'renewal', 'expiration']),
  user_id: idSchema,
  expiration_at_ms: epochMsSchema,
  product_id: z.enum(premiumProductIds).default(premiumProductIds[0]),
});

/** What the sandbox PurchaseProvider sends in place of a signed transaction. */
const sandboxTransactionSchema = sandboxEventSchema.extend({ event_at_ms: epochMsSchema });

/** A sandbox subscription has a single transaction, which each later event replaces. */
export function convertSandboxEvent(
  event: z.infer<typeof sandboxEventSchema>,
  originalTransactionId: string,
  signedAt: Date,
): StoreEvent {
  const expiresAtMs =
    event.type === 'expiration'
      ? Math.min(event.expiration_at_ms, signedAt.getTime())
      : event.expiration_at_ms;
  return {
    environment: 'Sandbox',
    originalTransactionId,
    purchaserId: event.user_id,
    storeTransaction: {
      transactionId: originalTransactionId,
      productId: event.product_id,
      purchasedAt: signedAt,
      expiresAt: new Date(expiresAtMs),
      isRevoked: false,
      signedAt,
    },
  };
}

function parseSandboxTransaction(payload: string): StoreEvent | 'invalid' {
  try {
    const event = sandboxTransactionSchema.parse(JSON.parse(payload));
    return convertSandboxEvent(event, event.user_id, new Date(event.event_at_ms));
  } catch {
    return 'invalid';
  }
}

export const sandboxStoreVerifier: StoreVerifier = {
  verifyTransaction: (payload) => Promise.resolve(parseSandboxTransaction(payload)),
  // Sandbox notifications go to POST /dev/store-events.
  verifyNotification: () => Promise.resolve('invalid'),
};
