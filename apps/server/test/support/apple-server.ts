import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fastifyFormBody from '@fastify/formbody';
import { addMinutes, getUnixTime } from 'date-fns';
import fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const issuer = 'https://appleid.apple.com';
const identifiers = { teamId: 'TEAM123456', keyId: 'KEY1234567', bundleId: 'org.example.app' };

export function createSigningKey(kid = randomUUID()) {
  return { kid, ...generateKeyPairSync('rsa', { modulusLength: 2048 }) };
}

/** A local Sign in with Apple: its key set, token and revocation endpoints, and native sheet. */
export async function startAppleServer(clock) {
  const clientKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grantsByCode = new Map();
  const subjectsByRefreshToken = new Map();
  const state = {
    signingKey: createSigningKey(),
    keySetRequestCount: 0,
    revokedSubjects: [],
    /** Requests for these paths get HTTP 503. */
    failingPaths: [],
  };

  async function authenticateClient({ body }, reply) {
    const verifiedSecret = await jwtVerify(body.client_secret, clientKey.publicKey, {
      issuer: identifiers.teamId,
      subject: body.client_id,
      audience: issuer,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const isValid =
      verifiedSecret?.protectedHeader.kid === identifiers.keyId &&
      body.client_id === identifiers.bundleId;
    if (!isValid) return reply.status(400).send({ error: 'invalid_client' });
  }

  const app = fastify({ forceCloseConnections: true });
  app.register(fastifyFormBody);
  app.addHook('onRequest', async (request, reply) => {
    if (state.failingPaths.includes(request.url)) return reply.status(503).send('Unavailable');
  });
  app.get('/auth/keys', () => {
    state.keySetRequestCount += 1;
    const { kid, publicKey } = state.signingKey;
    return { keys: [{ ...publicKey.export({ format: 'jwk' }), kid, use: 'sig', alg: 'RS256' }] };
  });
  app.post('/auth/token', { preHandler: authenticateClient }, ({ body }, reply) => {
    const grant = body.grant_type === 'authorization_code' && grantsByCode.get(body.code);
    if (!grant) return reply.status(400).send({ error: 'invalid_grant' });
    grantsByCode.delete(body.code);
    const refreshToken = `apple-refresh-token-${randomUUID()}`;
    subjectsByRefreshToken.set(refreshToken, grant.subject);
    return { id_token: grant.identityToken, refresh_token: refreshToken };
  });
  app.post('/auth/revoke', { preHandler: authenticateClient }, ({ body }, reply) => {
    state.revokedSubjects.push(subjectsByRefreshToken.get(body.token));
    return reply.send();
  });
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  const privateKey = clientKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    settings: { ...identifiers, privateKey, baseUrl },
    state,
    /** What the native sheet gives the app. `claims` overrides those of a valid token. */
    async createCredential(claims, signingKey = state.signingKey) {
      const exp = getUnixTime(addMinutes(clock.now(), 10));
      const payload = { iss: issuer, aud: identifiers.bundleId, sub: randomUUID(), exp, ...claims };
      const identityToken = await new SignJWT(payload)
        .setProtectedHeader({ alg: 'RS256', kid: signingKey.kid })
        .sign(signingKey.privateKey);
      const authorizationCode = randomUUID();
      grantsByCode.set(authorizationCode, { identityToken, subject: payload.sub });
      return { identityToken, authorizationCode };
    },
    stop: () => app.close(),
  };
}
