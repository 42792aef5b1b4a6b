import { createPrivateKey } from 'node:crypto';
import { emailSchema } from '@penpal/contract';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';
import type { AppleIdentity } from '../services/apple-identity';
import { ProviderError } from './provider-error';

// A constant, because Apple's discovery document has named an issuer that its tokens did not.
const appleIssuer = 'https://appleid.apple.com';
const requestTimeoutMs = 8000;

export interface AppleIdentitySettings {
  teamId: string;
  bundleId: string;
  keyId: string;
  /** The PEM text of a .p8 key that has Sign in with Apple enabled. */
  privateKey: string;
  /** The origin of Apple's /auth endpoints. */
  baseUrl?: string;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends a boolean or a string, and the string can be "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});
const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

/** The jose errors that a bad token causes. Any other means that the key set could not be read. */
const invalidTokenErrors = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

async function readErrorCode(response: Response): Promise<string> {
  const body: unknown = await response.json().catch(() => null);
  return errorResponseSchema.safeParse(body).data?.error ?? `HTTP ${response.status}`;
}

export function createAppleIdentity(settings: AppleIdentitySettings): AppleIdentity {
  const { teamId, bundleId, keyId, baseUrl = appleIssuer } = settings;
  const privateKey = createPrivateKey(settings.privateKey);
  // Cached by jose, and fetched again when a token names an unknown key.
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: appleIssuer })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    return fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(requestTimeoutMs),
    });
  }

  return {
    async verifyIdentityToken(identityToken, now) {
      const verifiedToken = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: appleIssuer,
        audience: bundleId,
        requiredClaims: ['exp'],
        currentDate: now,
      }).catch((error: unknown) => {
        if (invalidTokenErrors.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      });
      const claims = claimsSchema.safeParse(verifiedToken?.payload).data;
      if (!claims) return null;
      const verifiedEmail = claims.email_verified ? claims.email : null;
      return { subject: claims.sub, nonce: claims.nonce, verifiedEmail };
    },

    async exchangeAuthorizationCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      if (!response.ok) {
        const errorCode = await readErrorCode(response);
        if (errorCode === 'invalid_grant') return null;
        throw new ProviderError(
          `Apple's /auth/token failed with ${errorCode}`,
          response.status,
          errorCode,
        );
      }
      const tokens = tokenResponseSchema.parse(await response.json());
      const subject = claimsSchema.shape.sub.parse(decodeJwt(tokens.id_token).sub);
      return { subject, refreshToken: tokens.refresh_token };
    },

    async revokeRefreshToken(token) {
      const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) {
        const errorCode = await readErrorCode(response);
        throw new ProviderError(
          `Apple's /auth/revoke failed with ${errorCode}`,
          response.status,
          errorCode,
        );
      }
    },
  };
}
