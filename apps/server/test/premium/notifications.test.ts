import { describe, expect, test } from 'vitest';
import {
  buildNextTransaction,
  buildRefund,
  buildTransaction,
  createAppStoreDouble,
  getDayTime,
  getDayTimestamp,
} from '../support/app-store-double';
import { createMember } from '../support/members';
import { getOutcome } from '../support/refusals';
import { getPremiumUntil, setUpStore } from './set-up-store';

const { server, submitTransaction, sendNotification, createSubscriber } = await setUpStore();

async function createSubscriberInGracePeriod() {
  const { member, transaction } = await createSubscriber();
  await sendNotification(
    'DID_FAIL_TO_RENEW',
    { ...transaction, signedDate: getDayTime(30) },
    { renewal: { gracePeriodExpiresDate: getDayTime(46) } },
  );
  return { member, transaction };
}

describe('premiumUntil', () => {
  test('SUBSCRIBED unlocks Premium before the app has submitted the purchase', async () => {
    const member = await createMember(server);
    const transaction = buildTransaction({ appAccountToken: member.id, environment: 'Sandbox' });

    await sendNotification('SUBSCRIBED', transaction);

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(30));
  });

  test('DID_RENEW extends it', async () => {
    const { member, transaction } = await createSubscriber();

    await sendNotification('DID_RENEW', buildNextTransaction(transaction, 30, 60));

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(60));
  });

  test('a grace period extends it', async () => {
    const { member } = await createSubscriberInGracePeriod();

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(46));
  });

  test('restoring during a grace period keeps the grace period', async () => {
    const { member, transaction } = await createSubscriberInGracePeriod();

    await submitTransaction(member, { ...transaction, signedDate: getDayTime(31) });

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(46));
  });

  test.each(['EXPIRED', 'GRACE_PERIOD_EXPIRED'])('%s ends a grace period', async (type) => {
    const { member, transaction } = await createSubscriberInGracePeriod();

    await sendNotification(
      type,
      { ...transaction, signedDate: getDayTime(35) },
      { renewal: { gracePeriodExpiresDate: getDayTime(46) } },
    );

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(30));
  });

  test('a late EXPIRED does not end a newer period', async () => {
    const { member, transaction } = await createSubscriber();
    await sendNotification('SUBSCRIBED', buildNextTransaction(transaction, 32, 62));

    await sendNotification('EXPIRED', { ...transaction, signedDate: getDayTime(30) });

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(62));
  });

  test.each(['REFUND', 'REVOKE'])('%s clears it', async (type) => {
    const { member, transaction } = await createSubscriber();

    await sendNotification(type, buildRefund(transaction, 1));

    expect(await getPremiumUntil(member)).toBeNull();
  });

  test('replaying a transaction from before its refund grants nothing', async () => {
    const { member, transaction } = await createSubscriber();
    await sendNotification('REFUND', buildRefund(transaction, 1));

    const entitlement = await submitTransaction(member, transaction);

    expect(entitlement).toMatchObject({ isPremium: false, premiumUntil: null });
  });

  test('refunding an earlier period keeps the current one', async () => {
    const { member, transaction } = await createSubscriber();
    await sendNotification('DID_RENEW', buildNextTransaction(transaction, 30, 60));

    await sendNotification('REFUND', buildRefund(transaction, 35));

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(60));
  });

  test('REFUND_REVERSED restores it', async () => {
    const { member, transaction } = await createSubscriber();
    await sendNotification('REFUND', buildRefund(transaction, 1));

    await sendNotification('REFUND_REVERSED', { ...transaction, signedDate: getDayTime(2) });

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(30));
  });

  test('an upgrade applies at once', async () => {
    const { member, transaction } = await createSubscriber();

    await sendNotification('DID_CHANGE_RENEWAL_PREF', {
      ...buildNextTransaction(transaction, 1, 366),
      productId: 'penpalletter.premium.yearly',
    });

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(366));
  });

  test('refunding an upgrade does not restore the period that it replaced', async () => {
    const { member, transaction } = await createSubscriber();
    const upgrade = buildNextTransaction(transaction, 5, 370);
    await sendNotification('DID_CHANGE_RENEWAL_PREF', upgrade);

    await sendNotification('REFUND', buildRefund(upgrade, 6));

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(5));
  });

  test('a Sandbox event does not change a Production subscription with the same id', async () => {
    const { member, transaction } = await createSubscriber();

    await sendNotification('REFUND', { ...buildRefund(transaction, 1), environment: 'Sandbox' });

    expect(await getPremiumUntil(member)).toBe(getDayTimestamp(30));
  });
});

describe('verification', () => {
  test.each([
    ['another app id', { appAppleId: 1 }],
    ['another bundle id', { bundleId: 'example.other' }],
    ['the Xcode environment', { environment: 'Xcode' }],
  ])('a notification with %s is refused', async (_name, data) => {
    const call = sendNotification('SUBSCRIBED', buildTransaction(), { data });

    expect(await getOutcome(call)).toBe('purchase_invalid');
  });

  test.each(['signedTransactionInfo', 'signedRenewalInfo'])(
    'a notification is refused if its %s is signed under another root',
    async (fieldName) => {
      const transaction = buildTransaction();
      const otherSigner = await createAppStoreDouble();
      const data = { [fieldName]: await otherSigner.signPayload(transaction) };

      const call = sendNotification('SUBSCRIBED', transaction, { data });

      expect(await getOutcome(call)).toBe('purchase_invalid');
    },
  );

  test.each(['TEST', 'UNKNOWN_TYPE'])('%s without a transaction is acknowledged', async (type) => {
    const data = { signedTransactionInfo: undefined, signedRenewalInfo: undefined };

    expect(await getOutcome(sendNotification(type, buildTransaction(), { data }))).toBe('ok');
  });

  test('a notification about another product is acknowledged and grants nothing', async () => {
    const member = await createMember(server);
    const transaction = buildTransaction({ appAccountToken: member.id, productId: 'other' });

    await sendNotification('SUBSCRIBED', transaction);

    expect(await getPremiumUntil(member)).toBeNull();
  });
});

describe('renewalStatus', () => {
  test('is unknown before any notification', async () => {
    const { member } = await createSubscriber();

    expect(await member.call('getSubscription')).toEqual({ renewalStatus: 'unknown' });
  });

  test.each([
    ['on', { autoRenewStatus: 1 }],
    ['off', { autoRenewStatus: 0 }],
    ['payment_failed', { gracePeriodExpiresDate: getDayTime(46) }],
  ])('is %s for the renewal info %j', async (renewalStatus, renewal) => {
    const { member, transaction } = await createSubscriber();

    await sendNotification('DID_CHANGE_RENEWAL_STATUS', transaction, { renewal });

    expect(await member.call('getSubscription')).toEqual({ renewalStatus });
  });
});
