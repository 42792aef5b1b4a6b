import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runDueJobs } from '../support/jobs';
import { createAccount } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpApple } from '../support/set-up-apple';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const { apple, signInWithApple } = await setUpApple(server);

async function failAgeGate(accessToken) {
  const input = { birthDate: `${server.clock.now().getFullYear() - 16}-01-01`, timeZone: 'UTC' };
  expect(await getOutcome(server.call('setBirthDate', input, accessToken))).toBe('underage');
}

test('deleting the account revokes its Apple token', async () => {
  const sub = randomUUID();
  const { accessToken } = await signInWithApple({ sub });

  await server.call('deleteAccount', {}, accessToken);
  await runDueJobs(server);

  expect(apple.state.revokedSubjects).toEqual([sub]);
});

test('an outage at Apple delays the revocation and not the deletion', async () => {
  const sub = randomUUID();
  const { accessToken } = await signInWithApple({ sub });
  apple.state.failingPaths = ['/auth/revoke'];

  await server.call('deleteAccount', {}, accessToken);
  await runDueJobs(server);
  expect(await getOutcome(server.call('getMe', {}, accessToken))).toBe('session_ended');

  apple.state.failingPaths = [];
  server.clock.advance({ minutes: 1 });
  await runDueJobs(server);
  expect(apple.state.revokedSubjects).toEqual([sub]);
});

test('an under-18 refusal revokes the Apple token', async () => {
  const sub = randomUUID();
  const { accessToken } = await signInWithApple({ sub });

  await failAgeGate(accessToken);
  await runDueJobs(server);

  expect(apple.state.revokedSubjects).toEqual([sub]);
});

test('an under-18 refusal blocks that subject for 24 hours', async () => {
  const sub = randomUUID();
  await failAgeGate((await signInWithApple({ sub })).accessToken);

  expect(await getOutcome(signInWithApple({ sub }))).toBe('underage');
  server.clock.advance({ hours: 24 });
  expect(await getOutcome(signInWithApple({ sub }))).toBe('ok');
});

test('an under-18 refusal by email blocks Apple sign-in with that address', async () => {
  const { email, getAccessToken } = await createAccount(server);
  await failAgeGate(getAccessToken());

  expect(await getOutcome(signInWithApple({ email, email_verified: true }))).toBe('underage');
});

test("Apple's refresh token is not stored as plain text", async () => {
  const { accountId } = await signInWithApple();

  const identity = await server.db
    .selectFrom('appleIdentities')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(identity)).not.toContain('apple-refresh-token');
});
