import { JWT } from 'google-auth-library';
import * as z from 'zod';
import type { PushSender } from '../services/push-sender';
import { ProviderError } from './provider-error';

const requestTimeoutMs = 10_000;

/** The first three are `project_id`, `client_email` and `private_key` of a service account key. */
export interface FcmSettings {
  projectId: string;
  clientEmail: string;
  privateKey: string;
  baseUrl?: string;
  /** The OAuth token endpoint. */
  tokenUrl?: string;
}

const errorResponseSchema = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
      }),
    ),
  }),
});

function createOAuthClient({ clientEmail, privateKey, tokenUrl }: FcmSettings): JWT {
  const client = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { timeout: requestTimeoutMs },
  });
  if (tokenUrl) {
    // The library has no option for the token endpoint, the only URL that this client requests.
    client.transporter.interceptors.request.add({
      resolved: (request) => Promise.resolve({ ...request, url: new URL(tokenUrl) }),
    });
  }
  return client;
}

export function createFcmPushSender(settings: FcmSettings): Pick<PushSender, 'send'> {
  const { projectId, baseUrl = 'https://fcm.googleapis.com' } = settings;
  const sendUrl = new URL(`/v1/projects/${projectId}/messages:send`, baseUrl);
  const oauthClient = createOAuthClient(settings);

  return {
    async send({ to, title, body, data }) {
      const { token: accessToken } = await oauthClient.getAccessToken();
      const message = {
        token: to,
        notification: { title, body },
        // expo-notifications parses a notification's data from the JSON text in `data.body`.
        data: { body: JSON.stringify(data) },
      };
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(requestTimeoutMs),
      });
      const responseBody: unknown = await response.json().catch(() => null);
      if (response.ok) return 'sent';

      const details = errorResponseSchema.safeParse(responseBody).data?.error.details ?? [];
      const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
      const isMalformedToken = details
        .flatMap((detail) => detail.fieldViolations)
        .some(({ field }) => field === 'message.token');
      if (errorCode === 'UNREGISTERED' || isMalformedToken) return 'invalid_token';
      throw new ProviderError(
        `FCM responded with HTTP ${response.status}, errorCode ${errorCode}`,
        response.status,
        errorCode,
      );
    },
  };
}
