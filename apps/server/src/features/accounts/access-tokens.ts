import { Refusal } from '@penpal/contract';
import { addMinutes, getUnixTime } from 'date-fns';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Config, Context } from '../../context';
import { computeKeyedHash } from '../../secrets';

const accessTokenMinutes = 15;

interface AccessTokenClaims {
  /** The account id. */
  sub: string;
  /** The session id. */
  sid: string;
  exp: number;
}

function createTokenCodec(config: Config) {
  const key = computeKeyedHash(config, 'signing-key', 'access-token');
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    // verifyAccessToken checks expiry against the context's clock.
    verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
  };
}

const codecsByConfig = new WeakMap<Config, ReturnType<typeof createTokenCodec>>();

function getTokenCodec(config: Config) {
  const codec = codecsByConfig.get(config) ?? createTokenCodec(config);
  codecsByConfig.set(config, codec);
  return codec;
}

export function signAccessToken(context: Context, accountId: string, sessionId: string): string {
  const exp = getUnixTime(addMinutes(context.clock.now(), accessTokenMinutes));
  const claims: AccessTokenClaims = { sub: accountId, sid: sessionId, exp };
  return getTokenCodec(context.config).sign(claims);
}

export function verifyAccessToken(context: Context, token: string) {
  let claims: AccessTokenClaims;
  try {
    claims = getTokenCodec(context.config).verify(token) as AccessTokenClaims;
  } catch {
    throw new Refusal('unauthenticated');
  }
  if (claims.exp <= getUnixTime(context.clock.now())) throw new Refusal('unauthenticated');
  return { accountId: claims.sub, sessionId: claims.sid };
}
