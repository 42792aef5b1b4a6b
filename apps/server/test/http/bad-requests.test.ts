import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createMember } from '../support/members';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const member = await createMember(server);

async function sendRawRequest(method, path, body, extraHeaders = {}) {
  const headers = {
    authorization: `Bearer ${member.getAccessToken()}`,
    'content-type': 'application/json',
    ...extraHeaders,
  };
  const clientRequest = request(`${server.url}/api/v1${path}`, { method, headers }).end(body);
  const [response] = await once(clientRequest, 'response');
  const { code } = await json(response);
  clientRequest.destroy();
  return [response.statusCode, code];
}

test.each(['{"bio":', '[]', '"text"', 'null', '{"__proto__":{}}'])(
  'the body %s is invalid input',
  async (body) => {
    expect(await sendRawRequest('PUT', '/me/profile', body)).toEqual([400, 'invalid_input']);
  },
);

test.each(['/members/abc', '/members/%E0%A4%A', '/connections?segment=sent&cursor=x'])(
  'GET %s is invalid input',
  async (path) => {
    expect(await sendRawRequest('GET', path)).toEqual([400, 'invalid_input']);
  },
);

test('an unknown API path is not found', async () => {
  expect(await sendRawRequest('GET', '/nothing')).toEqual([404, 'not_found']);
});

test('a JSON content type with no body counts as an empty object', async () => {
  expect(await sendRawRequest('DELETE', '/me/photo', '')).toEqual([200, undefined]);
});

test.each([
  ['/me/profile', 256 * 1024 + 1, 'body_too_large'],
  ['/me/photo', 15 * 1024 * 1024 + 1, 'photo_too_large'],
])('%s refuses %i bytes before reading them', async (path, byteCount, expectedCode) => {
  expect(await sendRawRequest('PUT', path, '{', { 'content-length': byteCount })).toEqual([
    413,
    expectedCode,
  ]);
});
