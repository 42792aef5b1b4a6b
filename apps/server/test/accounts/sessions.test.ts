import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAccount } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

function refreshSession(refreshToken, retryId = randomUUID()) {
  return server.call('refreshSession', { refreshToken, retryId });
}

test('an access token expires after fifteen minutes', async () => {
  const accessToken = (await createAccount(server)).getAccessToken();

  server.clock.advance({ minutes: 14 });
  expect(await getOutcome(server.call('getMe', {}, accessToken))).toBe('ok');
  server.clock.advance({ minutes: 1 });
  expect(await getOutcome(server.call('getMe', {}, accessToken))).toBe('unauthenticated');
});

test('a refresh rotates the token', async () => {
  const account = await createAccount(server);

  const session = await refreshSession(account.refreshToken);

  expect(session.refreshToken).not.toBe(account.refreshToken);
  expect(await getOutcome(refreshSession(session.refreshToken))).toBe('ok');
});

test('a refresh with a lost response can be repeated days later', async () => {
  const account = await createAccount(server);
  const retryId = randomUUID();
  const lostSession = await refreshSession(account.refreshToken, retryId);
  server.clock.advance({ days: 3 });

  const session = await refreshSession(account.refreshToken, retryId);

  expect(session.refreshToken).toBe(lostSession.refreshToken);
});

test('two tabs that refresh together get the same successor', async () => {
  const { refreshToken } = await createAccount(server);

  const [first, second] = await Promise.all([
    refreshSession(refreshToken),
    refreshSession(refreshToken),
  ]);

  expect(first.refreshToken).toBe(second.refreshToken);
});

test('later reuse of a token by another client ends the session', async () => {
  const account = await createAccount(server);
  await refreshSession(account.refreshToken);
  server.clock.advance({ minutes: 1 });

  expect(await getOutcome(refreshSession(account.refreshToken))).toBe('session_ended');
  expect(await getOutcome(account.call('getMe'))).toBe('session_ended');
});

test('reuse of a token whose successor is spent ends that session and no other', async () => {
  const account = await createAccount(server);
  const otherDevice = await createAccount(server, account.email);
  const retryId = randomUUID();
  const session = await refreshSession(account.refreshToken, retryId);
  await refreshSession(session.refreshToken);

  expect(await getOutcome(refreshSession(account.refreshToken, retryId))).toBe('session_ended');
  expect(await getOutcome(otherDevice.call('getMe'))).toBe('ok');
});

test('sign-out ends the access token and the refresh token at once', async () => {
  const account = await createAccount(server);

  await account.call('signOut');

  expect(await getOutcome(account.call('getMe'))).toBe('session_ended');
  expect(await getOutcome(refreshSession(account.refreshToken))).toBe('session_ended');
});

test('a browser gets its refresh token only in an HttpOnly cookie', async () => {
  const account = await createAccount(server);

  const response = await fetch(`${server.url}/api/v1/session/refresh`, {
    method: 'POST',
    headers: { cookie: `refresh_token=${account.refreshToken}` },
  });

  expect(response.headers.get('set-cookie')).toMatch(/^refresh_token=.+HttpOnly/);
  expect(Object.keys(await response.json())).toEqual(['accountId', 'accessToken']);
});
