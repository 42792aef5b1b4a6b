import { randomUUID, type webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

type Payload = Record<string, unknown>;

interface Issuer {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

const bundleId = 'example.penpalletter';
const appAppleId = 1234567890;
const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

// Apple marks its signing and intermediate certificates with these extensions.
const asn1Null = new Uint8Array([5, 0]);
const leafMarker = new Extension('1.2.840.113635.100.6.11.1', false, asn1Null);
const intermediateMarker = new Extension('1.2.840.113635.100.6.2.1', false, asn1Null);
const authorityConstraint = new BasicConstraintsExtension(true, undefined, true);

/** Self-signed if `issuer` is omitted. */
async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Issuer,
): Promise<Issuer> {
  const keys = await crypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2099-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: algorithm,
    extensions,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Signs data as the App Store does, under a new root. `extensions` go on the other certificates. */
export async function createAppStoreDouble(extensions: Extension[] = []) {
  const root = await issueCertificate('CN=Test Root', [authorityConstraint]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authorityConstraint, intermediateMarker, ...extensions],
    root,
  );
  const leaf = await issueCertificate('CN=Test Signing', [leafMarker, ...extensions], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  function signPayload(payload: Payload) {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);
  }

  /** Signs a notification and its nested payloads at `transaction.signedDate`. */
  async function signNotification(
    notificationType: string,
    transaction: Payload,
    { renewal, data }: { renewal?: Payload; data?: Payload } = {},
  ) {
    const { environment, signedDate } = transaction;
    const renewalInfo = { environment, signedDate, autoRenewStatus: 1, ...renewal };
    return signPayload({
      notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      signedDate,
      data: {
        environment,
        bundleId,
        appAppleId: environment === 'Production' ? appAppleId : undefined,
        signedTransactionInfo: await signPayload(transaction),
        signedRenewalInfo: await signPayload(renewalInfo),
        ...data,
      },
    });
  }

  const rootCertificates = [Buffer.from(root.certificate.rawData)];
  return {
    settings: { bundleId, appAppleId, rootCertificates, checksRevocation: false },
    signPayload,
    signNotification,
  };
}

/** Epoch milliseconds on a fixed calendar, where subscriptions start on day 0. */
export function getDayTime(dayIndex: number) {
  return Date.UTC(2030, 0, 1 + dayIndex);
}

export function getDayTimestamp(dayIndex: number) {
  return new Date(getDayTime(dayIndex)).toISOString();
}

/** The first transaction of a new subscription, from day 0 to day 30. */
export function buildTransaction(fields = {}) {
  const transactionId = randomUUID();
  return {
    bundleId,
    environment: 'Production',
    productId: 'penpalletter.premium.monthly',
    type: 'Auto-Renewable Subscription',
    originalTransactionId: transactionId,
    transactionId,
    purchaseDate: getDayTime(0),
    signedDate: getDayTime(0),
    expiresDate: getDayTime(30),
    ...fields,
  };
}

/** A later transaction of the same subscription. */
export function buildNextTransaction(
  transaction: Payload,
  startDayIndex: number,
  endDayIndex: number,
) {
  return {
    ...transaction,
    transactionId: randomUUID(),
    purchaseDate: getDayTime(startDayIndex),
    signedDate: getDayTime(startDayIndex),
    expiresDate: getDayTime(endDayIndex),
  };
}

export function buildRefund(transaction: Payload, dayIndex: number) {
  return { ...transaction, signedDate: getDayTime(dayIndex), revocationDate: getDayTime(dayIndex) };
}
