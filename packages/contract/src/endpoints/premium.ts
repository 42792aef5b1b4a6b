import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { emptySchema, timestampSchema } from '../schemas';
import { quotaSchema } from './letters';

/** The App Store's auto-renewable products, shortest first. Each one grants Premium. */
export const premiumProductIds = [
  'penpalletter.premium.monthly',
  'penpalletter.premium.quarterly',
  'penpalletter.premium.yearly',
] as const;
export type PremiumProductId = (typeof premiumProductIds)[number];

const renewalStatusSchema = z.enum(['on', 'off', 'payment_failed', 'unknown']);
export type RenewalStatus = z.infer<typeof renewalStatusSchema>;

export const premiumEndpoints = {
  /** Takes a purchased, restored or unfinished transaction. Repeating it changes nothing. */
  submitPurchase: {
    method: 'POST',
    path: '/me/purchases',
    access: 'member',
    input: z.object({ signedTransaction: z.string().min(1) }),
    output: z.object({
      isPremium: z.boolean(),
      premiumUntil: timestampSchema.nullable(),
      quota: quotaSchema,
    }),
  },
  getSubscription: {
    method: 'GET',
    path: '/me/subscription',
    access: 'member',
    input: emptySchema,
    /** `unknown` until the App Store has sent a notification about the current period. */
    output: z.object({ renewalStatus: renewalStatusSchema }),
  },
  /** The URL for App Store Server Notifications V2. Apple's signature authenticates the call. */
  receiveStoreNotification: {
    method: 'POST',
    path: '/app-store/notifications',
    access: 'public',
    input: z.object({ signedPayload: z.string().min(1) }),
    output: emptySchema,
  },
} as const satisfies Endpoints;
