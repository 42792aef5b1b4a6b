import {
  AutoRenewStatus,
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { idSchema, premiumProductIds } from '@penpal/contract';
import { min } from 'date-fns';
import * as z from 'zod';
import type { StoreEvent, StoreRenewal, StoreVerifier } from '../services/store-verifier';

export interface AppStoreSettings {
  bundleId: string;
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
  /** The content of each trusted root certificate file, in DER or PEM. */
  rootCertificates: Buffer[];
  /** Whether to ask Apple's OCSP responder if a signing certificate is revoked. */
  checksRevocation: boolean;
}

// App Review sends Sandbox purchases to the production server. The library's other environments,
// Xcode and LocalTesting, skip the signature check.
const acceptedEnvironments = [Environment.PRODUCTION, Environment.SANDBOX];

const expiryNotificationTypes: (string | undefined)[] = [
  NotificationTypeV2.EXPIRED,
  NotificationTypeV2.GRACE_PERIOD_EXPIRED,
];

const timeSchema = z.number().transform((epochMs) => new Date(epochMs));

// The library checks signature, bundle id and environment, and leaves every field optional.
const premiumTransactionSchema = z.object({
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  productId: z.enum(premiumProductIds),
  appAccountToken: idSchema.nullable().catch(null),
  purchaseDate: timeSchema,
  expiresDate: timeSchema,
  signedDate: timeSchema,
  revocationDate: timeSchema.optional(),
  isUpgraded: z.boolean().default(false),
});

/** Resolves to null for an authentic transaction that is not a Premium subscription. */
async function decodeTransaction(
  verifier: SignedDataVerifier,
  signedTransaction: string,
): Promise<StoreEvent | null> {
  const payload = await verifier.verifyAndDecodeTransaction(signedTransaction);
  const { data } = premiumTransactionSchema.safeParse(payload);
  if (!data) return null;
  return {
    environment: data.environment,
    originalTransactionId: data.originalTransactionId,
    purchaserId: data.appAccountToken,
    storeTransaction: {
      transactionId: data.transactionId,
      productId: data.productId,
      purchasedAt: data.purchaseDate,
      expiresAt: data.expiresDate,
      isRevoked: data.revocationDate !== undefined || data.isUpgraded,
      signedAt: data.signedDate,
    },
  };
}

async function decodeRenewal(
  verifier: SignedDataVerifier,
  signedRenewalInfo: string | undefined,
): Promise<StoreRenewal | undefined> {
  if (!signedRenewalInfo) return undefined;
  const { autoRenewStatus, gracePeriodExpiresDate, signedDate } =
    await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  if (!signedDate) return undefined;
  return {
    willRenew: autoRenewStatus === AutoRenewStatus.ON,
    graceEndsAt: gracePeriodExpiresDate ? new Date(gracePeriodExpiresDate) : null,
    signedAt: new Date(signedDate),
  };
}

/** Ends the event's billing period and grace period no later than its signing time. */
function applyExpiry({ storeTransaction, renewal, ...subscription }: StoreEvent): StoreEvent {
  const expiresAt = min([storeTransaction.expiresAt, storeTransaction.signedAt]);
  return {
    ...subscription,
    storeTransaction: { ...storeTransaction, expiresAt },
    renewal: renewal && { ...renewal, graceEndsAt: null },
  };
}

/** The nested transaction and renewal info state the effect of every type other than an expiry. */
async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<StoreEvent | null> {
  const { notificationType, data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  const transactionEvent = await decodeTransaction(verifier, data.signedTransactionInfo);
  if (!transactionEvent) return null;

  const renewal = await decodeRenewal(verifier, data.signedRenewalInfo);
  const event = { ...transactionEvent, renewal };
  return expiryNotificationTypes.includes(notificationType) ? applyExpiry(event) : event;
}

export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const { rootCertificates, checksRevocation, bundleId, appAppleId } = settings;
  const verifiers = acceptedEnvironments.map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appAppleId),
  );

  async function decodeInAnyEnvironment(decode: typeof decodeTransaction, signedData: string) {
    for (const verifier of verifiers) {
      try {
        return await decode(verifier, signedData);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new Error('OCSP request for the signing certificate failed', { cause: error });
        }
      }
    }
    return 'invalid';
  }

  return {
    async verifyTransaction(signedTransaction) {
      return (await decodeInAnyEnvironment(decodeTransaction, signedTransaction)) ?? 'invalid';
    },
    async verifyNotification(signedPayload) {
      return (await decodeInAnyEnvironment(decodeNotification, signedPayload)) ?? 'ignored';
    },
  };
}
