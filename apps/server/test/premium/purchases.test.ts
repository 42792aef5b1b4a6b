import { AuthorityInfoAccessExtension } from '@peculiar/x509';
import { describe, expect, test } from 'vitest';
import { createAppStoreVerifier } from '../../src/adapters/app-store-verifier';
import {
  buildNextTransaction,
  buildRefund,
  buildTransaction,
  createAppStoreDouble,
  getDayTime,
  getDayTimestamp,
} from '../support/app-store-double';
import { createMember, createMembers } from '../support/members';
import { countOutcomes, getOutcome } from '../support/refusals';
import { getPremiumUntil, setUpStore } from './set-up-store';

const { server, appStore, submitTransaction, sendNotification, createSubscriber } =
  await setUpStore();

describe('verification', () => {
  test.each(['Production', 'Sandbox'])('a %s purchase unlocks Premium', async (environment) => {
    const member = await createMember(server);

    const entitlement = await submitTransaction(member, buildTransaction({ environment }));

    expect(entitlement).toMatchObject({
      isPremium: true,
      premiumUntil: getDayTimestamp(30),
      quota: { lettersLeft: null },
    });
    expect((await member.call('getMe')).member).toMatchObject(entitlement);
  });

  test.each([
    ['another bundle id', { bundleId: 'example.other' }],
    ['another product', { productId: 'penpalletter.tip' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }],
    ['no expiry', { expiresDate: undefined }],
  ])('a transaction with %s is refused', async (_name, fields) => {
    const member = await createMember(server);

    const outcome = await getOutcome(submitTransaction(member, buildTransaction(fields)));

    expect(outcome).toBe('purchase_invalid');
    expect(await getPremiumUntil(member)).toBeNull();
  });

  test('a transaction signed under another root is refused', async () => {
    const member = await createMember(server);

    const call = submitTransaction(member, buildTransaction(), await createAppStoreDouble());

    expect(await getOutcome(call)).toBe('purchase_invalid');
  });

  test('a transaction changed after signing is refused', async () => {
    const member = await createMember(server);
    const [header, , signature] = (await appStore.signPayload(buildTransaction())).split('.');
    const changedTransaction = buildTransaction({ expiresDate: getDayTime(900) });
    const payload = Buffer.from(JSON.stringify(changedTransaction)).toString('base64url');

    const signedTransaction = [header, payload, signature].join('.');
    const call = member.call('submitPurchase', { signedTransaction });

    expect(await getOutcome(call)).toBe('purchase_invalid');
  });

  test.each(['a.b.c', '\0', '{"type":"purchase"}'])(
    'the text %j is refused as a transaction',
    async (signedTransaction) => {
      const member = await createMember(server);

      const call = member.call('submitPurchase', { signedTransaction });

      expect(await getOutcome(call)).toBe('purchase_invalid');
    },
  );

  test('an expired transaction is accepted and unlocks nothing', async () => {
    server.clock.set(getDayTimestamp(31));
    const member = await createMember(server);

    const entitlement = await submitTransaction(member, buildTransaction());

    expect(entitlement).toMatchObject({ isPremium: false, quota: { lettersLeft: 3 } });
  });

  test('the last known premiumUntil applies while the OCSP responder fails', async () => {
    const { member, transaction } = await createSubscriber();
    const failingOcspUrl = `${server.url}/api/v1/no-ocsp-responder`;
    const signer = await createAppStoreDouble([
      new AuthorityInfoAccessExtension({ ocsp: failingOcspUrl }),
    ]);
    server.services.storeVerifier = createAppStoreVerifier({
      ...signer.settings,
      checksRevocation: true,
    });

    const call = submitTransaction(member, buildNextTransaction(transaction, 30, 60), signer);

    expect(await getOutcome(call)).toBe('store_unavailable');
    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(30));
  });

  test('a server without a verifier takes no purchases', async () => {
    server.services.storeVerifier = undefined;

    const call = submitTransaction(await createMember(server), buildTransaction());

    expect(await getOutcome(call)).toBe('feature_off');
  });
});

describe('ownership', () => {
  test("a second account's claim is refused", async () => {
    const { member, transaction } = await createSubscriber();
    const claimant = await createMember(server);

    expect(await getOutcome(submitTransaction(claimant, transaction))).toBe('purchase_owned');
    expect(await getPremiumUntil(claimant)).toBeNull();
    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(30));
  });

  test('a purchase belongs to its purchaser before they have submitted it', async () => {
    const purchaser = await createMember(server);
    const transaction = buildTransaction({ appAccountToken: purchaser.id.toUpperCase() });

    const call = submitTransaction(await createMember(server), transaction);

    expect(await getOutcome(call)).toBe('purchase_owned');
  });

  test('one of five concurrent claims succeeds', async () => {
    const claimants = await createMembers(server, 5);
    const transaction = buildTransaction();

    const calls = claimants.map((claimant) => submitTransaction(claimant, transaction));

    expect(await countOutcomes(calls)).toEqual({ ok: 1, purchase_owned: 4 });
  });

  test("a deleted account's subscription is restored with the renewals since", async () => {
    const { member, transaction } = await createSubscriber();
    await member.call('deleteAccount');
    await sendNotification('DID_RENEW', buildNextTransaction(transaction, 30, 60));

    const entitlement = await submitTransaction(await createMember(server), transaction);

    expect(entitlement.premiumUntil).toBe(getDayTimestamp(60));
  });

  test('a refund outlasts the deletion of the account', async () => {
    const { member, transaction } = await createSubscriber();
    await sendNotification('REFUND', buildRefund(transaction, 1));
    await member.call('deleteAccount');

    const entitlement = await submitTransaction(await createMember(server), transaction);

    expect(entitlement.isPremium).toBe(false);
  });
});
