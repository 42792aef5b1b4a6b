import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fastifyFormBody from '@fastify/formbody';
import fastify from 'fastify';
import { jwtVerify } from 'jose';

/** A local FCM HTTP v1 API, with Google's OAuth token endpoint for service accounts. */
export async function startFcmServer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const account = { projectId: 'letters', clientEmail: 'push@letters.example' };
  const accessTokens = [];
  /** The accepted messages. */
  const messages = [];
  /** Set `{ code, details }` for a device token to refuse its messages. */
  const errorsByToken = new Map();

  const app = fastify({ forceCloseConnections: true });
  app.register(fastifyFormBody);
  app.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, { issuer: account.clientEmail });
    if (payload.scope !== 'https://www.googleapis.com/auth/firebase.messaging') {
      return reply.status(400).send({ error: 'invalid_scope' });
    }
    accessTokens.push(randomUUID());
    return { access_token: accessTokens.at(-1), token_type: 'Bearer', expires_in: 3600 };
  });
  app.post(`/v1/projects/${account.projectId}/messages::send`, ({ headers, body }, reply) => {
    const isAuthorized = accessTokens.includes(headers.authorization.replace('Bearer ', ''));
    const error = isAuthorized ? errorsByToken.get(body.message.token) : { code: 401 };
    if (error) return reply.status(error.code).send({ error });

    messages.push(body.message);
    return { name: `projects/${account.projectId}/messages/${messages.length}` };
  });
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    settings: { ...account, privateKey: privateKeyPem, baseUrl, tokenUrl: `${baseUrl}/token` },
    accessTokens,
    messages,
    errorsByToken,
    stop: () => app.close(),
  };
}
