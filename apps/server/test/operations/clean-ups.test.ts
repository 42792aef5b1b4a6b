import { expect, test } from 'vitest';
import { runCleanUps } from '../../src/worker/clean-ups';
import { createRequest, sendLetter } from '../support/letters';
import { createAccount, createEmail, createMember, createMembers } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function runCleanUpsAfter(duration) {
  server.clock.advance(duration);
  await runCleanUps(server.context);
}

async function countRows(table) {
  return (await server.db.selectFrom(table).selectAll().execute()).length;
}

const requestSignIn = () => server.call('requestSignIn', { email: createEmail() });

async function refuseMinor() {
  const account = await createAccount(server);
  const birthDate = `${new Date().getUTCFullYear() - 15}-01-01`;
  await getOutcome(account.call('setBirthDate', { birthDate, timeZone: 'UTC' }));
}

async function drawPicks() {
  const [member] = await createMembers(server, 2);
  await member.call('listPicks');
}

async function declineRequest() {
  const { recipient, connectionId } = await createRequest(server);
  await recipient.call('declineRequest', { id: connectionId });
}

test.each([
  ['signInAttempts', { hours: 24 }, { hours: 2 }, requestSignIn],
  ['rateLimits', { minutes: 50 }, { minutes: 20 }, requestSignIn],
  ['ageRefusals', { hours: 23 }, { hours: 2 }, refuseMinor],
  ['sessions', { days: 364 }, { days: 3 }, () => createAccount(server)],
  ['dailyPicks', { days: 2 }, { days: 2 }, drawPicks],
  ['letterQuotas', { days: 2 }, { days: 2 }, () => createRequest(server)],
  ['requestWaits', { days: 29 }, { days: 2 }, declineRequest],
])('%s rows stay for %o and are gone %o later', async (table, lifetime, margin, createRow) => {
  // The rate limiter reads the system clock.
  server.clock.set(new Date());
  await server.db.deleteFrom(table).execute();
  await createRow();

  await runCleanUpsAfter(lifetime);
  expect(await countRows(table)).toBeGreaterThan(0);

  await runCleanUpsAfter(margin);
  expect(await countRows(table)).toBe(0);
});

test("a clean-up does not refill today's quota", async () => {
  const sender = await createMember(server, { timeZone: 'Pacific/Pago_Pago' });
  const [lastRecipient, ...recipients] = await createMembers(server, 4);
  for (const recipient of recipients) await sendLetter(sender, recipient);

  await runCleanUpsAfter({ hours: 22 });

  expect(await getOutcome(sendLetter(sender, lastRecipient))).toBe('quota_exceeded');
});

test('a session keeps only its current and last used refresh token after 30 days', async () => {
  await server.db.deleteFrom('sessions').execute();
  let { refreshToken } = await createAccount(server);
  for (let index = 0; index < 4; index++) {
    ({ refreshToken } = await server.call('refreshSession', { refreshToken }));
    server.clock.advance({ minutes: 15 });
  }

  await runCleanUpsAfter({ days: 31 });

  expect(await countRows('refreshTokens')).toBe(2);
});

test('a refresh whose response was lost can be repeated months later', async () => {
  const { refreshToken } = await createAccount(server);
  const input = { refreshToken, retryId: crypto.randomUUID() };
  await server.call('refreshSession', input);

  await runCleanUpsAfter({ days: 90 });

  expect(await getOutcome(server.call('refreshSession', input))).toBe('ok');
});
