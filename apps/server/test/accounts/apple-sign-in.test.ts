import { randomUUID } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { runCleanUps } from '../../src/worker/clean-ups';
import { createSigningKey } from '../support/apple-server';
import { createAccount, createEmail } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpApple } from '../support/set-up-apple';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer({ logger: pino({ level: 'silent' }) });
const { apple, requestCredential, signInWithApple } = await setUpApple(server);

describe('the account', () => {
  test('a new subject gets an account that must pass the age gate', async () => {
    const { accessToken } = await signInWithApple();

    expect(await getOutcome(server.call('listPicks', {}, accessToken))).toBe('birth_date_required');
  });

  test('a token without an email gives an account without one', async () => {
    const { accessToken } = await signInWithApple();

    expect((await server.call('getMe', {}, accessToken)).email).toBeNull();
  });

  test("a known subject keeps its account when it brings another account's email", async () => {
    const sub = randomUUID();
    const firstSession = await signInWithApple({ sub });
    const { email } = await createAccount(server);

    const secondSession = await signInWithApple({ sub, email, email_verified: true });

    expect(secondSession.accountId).toBe(firstSession.accountId);
  });

  test('concurrent first sign-ins create one account', async () => {
    const sub = randomUUID();

    const sessions = await Promise.all(Array.from({ length: 5 }, () => signInWithApple({ sub })));

    expect(new Set(sessions.map((session) => session.accountId)).size).toBe(1);
  });

  test.each([true, 'true'])('email_verified %j joins the email account', async (isVerified) => {
    const { email, accountId } = await createAccount(server);

    const session = await signInWithApple({
      email: email.toUpperCase(),
      email_verified: isVerified,
    });

    expect(session.accountId).toBe(accountId);
  });

  test.each([false, 'false', undefined])('email_verified %j joins nothing', async (isVerified) => {
    const { email, accountId } = await createAccount(server);

    const session = await signInWithApple({ email, email_verified: isVerified });

    expect(session.accountId).not.toBe(accountId);
  });

  test("an unverified email does not capture its owner's later sign-in", async () => {
    const email = createEmail();
    const session = await signInWithApple({ email, email_verified: 'false' });

    expect((await createAccount(server, email)).accountId).not.toBe(session.accountId);
  });
});

describe('the credential', () => {
  test.each([
    ['another issuer', { iss: 'https://account.apple.com' }],
    ['another audience', { aud: 'org.example.other' }],
    ['a nonce that the server did not issue', { nonce: 'abc.99999999999999.def' }],
    ['no nonce', { nonce: undefined }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('a token with %s is refused', async (_name, claims) => {
    expect(await getOutcome(signInWithApple(claims))).toBe('apple_token_invalid');
  });

  test('an expired token is refused', async () => {
    const exp = getUnixTime(server.clock.now()) - 1;

    expect(await getOutcome(signInWithApple({ exp }))).toBe('apple_token_invalid');
  });

  test("a token signed by another key under Apple's key id is refused", async () => {
    const otherKey = createSigningKey(apple.state.signingKey.kid);

    expect(await getOutcome(signInWithApple({}, otherKey))).toBe('apple_token_invalid');
  });

  test('text that is not a token is refused', async () => {
    const credential = { identityToken: 'not\0a token', authorizationCode: 'code' };

    expect(await getOutcome(server.call('signInWithApple', credential))).toBe(
      'apple_token_invalid',
    );
  });

  test('an authorization code that Apple does not know is refused', async () => {
    const credential = { ...(await requestCredential()), authorizationCode: 'unknown' };

    expect(await getOutcome(server.call('signInWithApple', credential))).toBe(
      'apple_token_invalid',
    );
  });

  test("another subject's authorization code is refused", async () => {
    const { authorizationCode } = await requestCredential();
    const credential = { ...(await requestCredential()), authorizationCode };

    expect(await getOutcome(server.call('signInWithApple', credential))).toBe(
      'apple_token_invalid',
    );
  });
});

describe('the nonce', () => {
  test('works once', async () => {
    const { nonce } = await server.call('createAppleNonce');
    await signInWithApple({ nonce });

    expect(await getOutcome(signInWithApple({ nonce }))).toBe('apple_token_invalid');
  });

  test('expires after ten minutes', async () => {
    const { nonce } = await server.call('createAppleNonce');
    server.clock.advance({ minutes: 10 });

    expect(await getOutcome(signInWithApple({ nonce }))).toBe('apple_token_invalid');
  });

  test('is deleted by the clean-up after it has expired', async () => {
    await signInWithApple();
    server.clock.advance({ hours: 2 });

    await runCleanUps(server.context);

    expect(await server.db.selectFrom('usedAppleNonces').selectAll().execute()).toEqual([]);
  });
});

describe("Apple's service", () => {
  test('the key set is fetched once for several sign-ins', async () => {
    await signInWithApple();
    await signInWithApple();

    expect(apple.state.keySetRequestCount).toBe(1);
  });

  test('a rotated key is accepted before the cached key set expires', async () => {
    await signInWithApple();
    apple.state.signingKey = createSigningKey();
    vi.setSystemTime(addMinutes(new Date(), 1));
    onTestFinished(() => vi.useRealTimers());

    expect(await getOutcome(signInWithApple())).toBe('ok');
  });

  test.each(['/auth/keys', '/auth/token'])('an outage of %s is reported as such', async (path) => {
    apple.state.failingPaths = [path];

    expect(await getOutcome(signInWithApple())).toBe('apple_unavailable');
  });

  test('without Apple settings the feature is off', async () => {
    const credential = await requestCredential();
    server.services.appleIdentity = undefined;

    expect(await getOutcome(server.call('createAppleNonce'))).toBe('feature_off');
    expect(await getOutcome(server.call('signInWithApple', credential))).toBe('feature_off');
  });
});
