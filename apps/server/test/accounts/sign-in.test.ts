import { expect, test } from 'vitest';
import { createEmail, createMember } from '../support/members';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function requestSignIn(email = createEmail()) {
  const { attemptId } = await server.call('requestSignIn', { email });
  const [{ code, link }] = server.inbox.listMail(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { email, attemptId, code, wrongCode, link, token: new URL(link).hash.slice(1) };
}

function guessWrongCodes({ attemptId, wrongCode }, count) {
  const submitWrongCode = () => server.call('signInWithCode', { attemptId, code: wrongCode });
  return countOutcomes(Array.from({ length: count }, submitWrongCode));
}

test('an address signs in to one account whatever its letter case and padding', async () => {
  const member = await createMember(server, { email: 'ada@example.com' });
  const { attemptId, code } = await requestSignIn('  Ada@Example.COM ');

  const session = await server.call('signInWithCode', { attemptId, code });

  expect(session.accountId).toBe(member.accountId);
});

test('a code pasted with spaces signs in', async () => {
  const { attemptId, code, email } = await requestSignIn();

  const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
  const { accessToken } = await server.call('signInWithCode', { attemptId, code: pastedCode });

  expect(await server.call('getMe', {}, accessToken)).toMatchObject({ email, member: null });
});

test('a code works once', async () => {
  const { attemptId, code } = await requestSignIn();
  const signIn = () => server.call('signInWithCode', { attemptId, code });

  expect(await countOutcomes([signIn(), signIn()])).toEqual({ ok: 1, sign_in_expired: 1 });
});

test('a link works once', async () => {
  const { token } = await requestSignIn();
  const signIn = () => server.call('signInWithLink', { token });

  expect(await countOutcomes([signIn(), signIn()])).toEqual({ ok: 1, sign_in_expired: 1 });
});

test('the code and the link expire after ten minutes', async () => {
  const { attemptId, code, token } = await requestSignIn();
  server.clock.advance({ minutes: 10 });

  expect(await getOutcome(server.call('signInWithCode', { attemptId, code }))).toBe(
    'sign_in_expired',
  );
  expect(await getOutcome(server.call('signInWithLink', { token }))).toBe('sign_in_expired');
});

test('opening or previewing a link does not spend it', async () => {
  const { link, token, email, attemptId } = await requestSignIn();
  await fetch(link);

  expect(await server.call('previewSignInLink', { token })).toEqual({ email, attemptId });
  expect(await getOutcome(server.call('signInWithLink', { token }))).toBe('ok');
});

test('an attempt allows five guesses, even in parallel', async () => {
  const attempt = await requestSignIn();

  expect(await guessWrongCodes(attempt, 9)).toEqual({ code_wrong: 5, code_tries_spent: 4 });
});

test('after ten wrong codes for an address, only the link signs it in', async () => {
  const email = createEmail();
  await guessWrongCodes(await requestSignIn(email), 5);
  await guessWrongCodes(await requestSignIn(email), 5);
  const { attemptId, code, token } = await requestSignIn(email);

  expect(await getOutcome(server.call('signInWithCode', { attemptId, code }))).toBe('code_locked');
  expect(await getOutcome(server.call('signInWithLink', { token }))).toBe('ok');
});

test('the code and the link are stored hashed', async () => {
  const { attemptId, code, token } = await requestSignIn();

  const row = await server.db
    .selectFrom('signInAttempts')
    .selectAll()
    .where('id', '=', attemptId)
    .executeTakeFirstOrThrow();

  expect(Object.values(row)).not.toContain(code);
  expect(Object.values(row)).not.toContain(token);
});

test('an address gets five sign-in mails in fifteen minutes', async () => {
  const email = createEmail();
  const calls = Array.from({ length: 7 }, () => server.call('requestSignIn', { email }));

  expect(await countOutcomes(calls)).toEqual({ ok: 5, address_mail_limit: 2 });
});

test('an IP address gets 200 sign-in mails an hour', async () => {
  server.services.mailer = { send: async () => 'sent' };
  for (let index = 0; index < 200; index++) {
    await server.call('requestSignIn', { email: createEmail() });
  }

  const outcome = await getOutcome(server.call('requestSignIn', { email: createEmail() }));

  expect(outcome).toBe('network_mail_limit');
});

test('the response has the same shape for an address with and without an account', async () => {
  const { email } = await createMember(server);
  const expectedResponse = { attemptId: expect.any(String) };

  expect(await server.call('requestSignIn', { email })).toEqual(expectedResponse);
  expect(await server.call('requestSignIn', { email: createEmail() })).toEqual(expectedResponse);
});
