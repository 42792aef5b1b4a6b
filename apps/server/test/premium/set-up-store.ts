import { beforeEach } from 'vitest';
import { createAppStoreVerifier } from '../../src/adapters/app-store-verifier';
import {
  buildTransaction,
  createAppStoreDouble,
  getDayTimestamp,
} from '../support/app-store-double';
import { createMember } from '../support/members';
import { setUpServer } from '../support/set-up-server';

export async function getPremiumUntil(member) {
  return (await member.call('getMe')).member.premiumUntil;
}

/** A server with the real verifier, which trusts the double's root. Each test starts on day 1. */
export async function setUpStore() {
  const server = await setUpServer();
  const appStore = await createAppStoreDouble();
  beforeEach(() => {
    server.services.storeVerifier = createAppStoreVerifier(appStore.settings);
    server.clock.set(getDayTimestamp(1));
  });

  async function submitTransaction(member, transaction, signer = appStore) {
    const signedTransaction = await signer.signPayload(transaction);
    return member.call('submitPurchase', { signedTransaction });
  }

  async function sendNotification(type, transaction, overrides?) {
    const signedPayload = await appStore.signNotification(type, transaction, overrides);
    return server.call('receiveStoreNotification', { signedPayload });
  }

  async function createSubscriber() {
    const member = await createMember(server);
    const transaction = buildTransaction({ appAccountToken: member.id });
    await submitTransaction(member, transaction);
    return { member, transaction };
  }

  return { server, appStore, submitTransaction, sendNotification, createSubscriber };
}
