import { generateKeyPairSync } from 'node:crypto';
import fastify from 'fastify';
import { jwtVerify } from 'jose';

/** A local APNs: HTTP/2 only, checking the provider token and the topic as Apple documents. */
export async function startApnsServer() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const identifiers = { teamId: 'TEAM123456', keyId: 'KEY1234567', bundleId: 'org.example.app' };
  /** The accepted notifications. */
  const notifications = [];
  /** Set `{ status, reason }`, or a promise of it, for a device token to refuse its notifications. */
  const errorsByToken = new Map();

  const app = fastify({ http2: true, forceCloseConnections: true });
  app.addContentTypeParser('*', { parseAs: 'string' }, app.getDefaultJsonParser('error', 'error'));
  app.post('/3/device/:token', async ({ headers, params, body }, reply) => {
    const providerToken = headers.authorization.replace('bearer ', '');
    const verifiedToken = await jwtVerify(providerToken, publicKey, {
      issuer: identifiers.teamId,
      maxTokenAge: '1 hour',
    }).catch(() => null);
    if (verifiedToken?.protectedHeader.kid !== identifiers.keyId) {
      return reply.status(403).send({ reason: 'InvalidProviderToken' });
    }
    if (headers['apns-topic'] !== identifiers.bundleId) {
      return reply.status(400).send({ reason: 'DeviceTokenNotForTopic' });
    }
    const error = await errorsByToken.get(params.token);
    if (error) return reply.status(error.status).send({ reason: error.reason });

    notifications.push({ token: params.token, headers, payload: body });
    return reply.send();
  });
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    settings: { ...identifiers, privateKey: privateKeyPem, baseUrl },
    notifications,
    errorsByToken,
    stop: () => app.close(),
  };
}
