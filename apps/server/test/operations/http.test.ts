import { endpoints, limits } from '@penpal/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../src/http/app';
import { createMetricsServer } from '../../src/http/metrics';
import { letterFactory, sendLetter } from '../support/letters';
import { createEmail, createMember, createMembers } from '../support/members';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

function createTestApp(options = {}) {
  const app = createApp(server.context, options);
  onTestFinished(() => app.close());
  return app;
}

/** Spends the mail limit of one forwarded address, and returns the status for a second one. */
async function getStatusForOtherForwardedAddress(app) {
  const requestSignIn = (address) =>
    app.inject({
      method: 'POST',
      url: '/api/v1/sign-in/email',
      headers: { 'x-forwarded-for': address },
      body: { email: createEmail() },
    });
  await requestSignIn('192.0.2.1');
  const points = limits.signInMailsPerIpAddress.count;
  await server.db.updateTable('rateLimits').set({ points }).execute();
  return (await requestSignIn('192.0.2.2')).statusCode;
}

test('visitors behind a trusted proxy have separate rate limits', async () => {
  const app = createTestApp({ trustedProxies: ['127.0.0.1'] });

  expect(await getStatusForOtherForwardedAddress(app)).toBe(200);
});

test('X-Forwarded-For is ignored by default', async () => {
  expect(await getStatusForOtherForwardedAddress(createTestApp())).toBe(429);
});

test('a large API response is compressed', async () => {
  const [sender, recipient] = await createMembers(server, 2);
  const body = letterFactory.build().body.repeat(65);
  const { connection } = await sendLetter(sender, recipient, { body });

  const response = await fetch(`${server.url}/api/v1/connections/${connection.id}/letters`, {
    headers: { authorization: `Bearer ${sender.getAccessToken()}` },
  });

  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).items[0].body).toBe(body);
});

test('an API response is neither cached nor sniffed', async () => {
  const { headers } = await fetch(`${server.url}/api/v1/service`);

  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

async function fetchOpenApiDocument() {
  return (await fetch(`${server.url}/api/openapi.json`)).json();
}

test("the OpenAPI document lists exactly the contract's endpoints", async () => {
  const { paths } = await fetchOpenApiDocument();

  const operationIds = Object.values(paths).flatMap((operations) =>
    Object.values(operations).map((operation) => operation.operationId),
  );

  expect(operationIds.sort()).toEqual(Object.keys(endpoints).sort());
});

test('an OpenAPI operation has its input, authentication, output and refusals', async () => {
  const { paths, components } = await fetchOpenApiDocument();
  const getSchema = ({ content }) => content['application/json'].schema;

  const operation = paths['/api/v1/letters/{id}'].put;

  expect(operation.parameters).toMatchObject([{ in: 'path', name: 'id' }]);
  expect(operation.security).toEqual([{ bearerToken: [] }]);
  expect(getSchema(operation.requestBody).required).toEqual(['recipientId', 'body']);
  expect(getSchema(operation.responses[200]).required).toContain('connection');
  expect(getSchema(operation.responses.default).$ref).toBe('#/components/schemas/Refusal');
  expect(components.schemas.Refusal.properties.code.enum).toContain('quota_exceeded');
});

test('metrics count requests by route pattern, without ids', async () => {
  const member = await createMember(server);
  const app = createTestApp();
  const metricsServer = createMetricsServer(app, server.context);
  await app.inject(`/api/v1/members/${member.id}`);

  const { body } = await metricsServer.inject('/metrics');

  expect(body).toContain(
    'http_request_duration_seconds_count{method="GET",route="/api/v1/members/:id",status="401"} 1',
  );
  expect(body).not.toContain(member.id);
});

test('the public server has no metrics route', async () => {
  const app = createTestApp();
  createMetricsServer(app, server.context);

  expect((await app.inject('/metrics')).statusCode).toBe(404);
});
