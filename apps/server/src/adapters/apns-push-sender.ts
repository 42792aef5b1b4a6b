import { createSigner } from 'fast-jwt';
import { Client, H2CClient, Pool } from 'undici';
import * as z from 'zod';
import type { PushSender } from '../services/push-sender';
import { ProviderError } from './provider-error';

const requestTimeoutMs = 10_000;

/** APNs refuses a provider token older than an hour, and one renewed within 20 minutes. */
const providerTokenLifetimeMs = 40 * 60 * 1000;

export interface ApnsSettings {
  teamId: string;
  bundleId: string;
  keyId: string;
  /** The PEM text of a .p8 key that has APNs enabled. */
  privateKey: string;
  /** Development builds need https://api.sandbox.push.apple.com. */
  baseUrl?: string;
}

const errorResponseSchema = z.object({ reason: z.string() });

/** APNs speaks only HTTP/2, which Node's own fetch does not. */
function createHttp2Client(origin: URL) {
  return origin.protocol === 'https:'
    ? new Client(origin, { allowH2: true })
    : new H2CClient(origin);
}

export function createApnsPushSender(settings: ApnsSettings): Pick<PushSender, 'send'> {
  const { teamId, bundleId, keyId, privateKey, baseUrl = 'https://api.push.apple.com' } = settings;
  const signToken = createSigner({ key: privateKey, algorithm: 'ES256', kid: keyId, iss: teamId });
  // A pool, because one undici client sends one POST at a time.
  const pool = new Pool(baseUrl, { factory: createHttp2Client });
  let providerToken = { value: '', expiresAtMs: 0 };

  function getProviderToken(): string {
    if (providerToken.expiresAtMs <= Date.now()) {
      providerToken = { value: signToken({}), expiresAtMs: Date.now() + providerTokenLifetimeMs };
    }
    return providerToken.value;
  }

  return {
    async send({ to, title, body, data }) {
      const response = await pool.request({
        method: 'POST',
        path: `/3/device/${encodeURIComponent(to)}`,
        headers: {
          authorization: `bearer ${getProviderToken()}`,
          'apns-topic': bundleId,
          'apns-push-type': 'alert',
        },
        // expo-notifications reads a notification's data from the top-level `body` key.
        body: JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: data }),
        signal: AbortSignal.timeout(requestTimeoutMs),
      });
      const responseBody = await response.body.json().catch(() => null);
      if (response.statusCode === 200) return 'sent';

      const reason = errorResponseSchema.safeParse(responseBody).data?.reason;
      if (response.statusCode === 410 || reason === 'BadDeviceToken') return 'invalid_token';
      throw new ProviderError(
        `APNs responded with HTTP ${response.statusCode}, reason ${reason}`,
        response.statusCode,
        reason,
      );
    },
  };
}
