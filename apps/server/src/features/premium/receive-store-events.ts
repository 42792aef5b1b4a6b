import { Refusal, type Input, type Output } from '@penpal/contract';
import type { Context } from '../../context';
import type { StoreVerifier } from '../../services/store-verifier';
import { readQuota } from '../letters/quota';
import { isPremium, type Viewer } from '../members/viewer';
import { recordStoreEvent } from './record-store-event';

async function callVerifier<Result>(
  context: Context,
  verify: (verifier: StoreVerifier) => Promise<Result>,
): Promise<Result> {
  const { storeVerifier } = context.services;
  if (!storeVerifier) throw new Refusal('feature_off');
  try {
    return await verify(storeVerifier);
  } catch (error) {
    context.logger.warn({ err: error }, 'store verifier failed');
    throw new Refusal('store_unavailable');
  }
}

export async function submitPurchase(
  context: Context,
  viewer: Viewer,
  { signedTransaction }: Input<'submitPurchase'>,
): Promise<Output<'submitPurchase'>> {
  const event = await callVerifier(context, (verifier) =>
    verifier.verifyTransaction(signedTransaction),
  );
  if (event === 'invalid') throw new Refusal('purchase_invalid');

  const premiumUntil = await recordStoreEvent(context, event, viewer.id);
  const now = context.clock.now();
  return {
    isPremium: isPremium({ premiumUntil }, now),
    premiumUntil: premiumUntil?.toISOString() ?? null,
    quota: await readQuota(context.db, { ...viewer, premiumUntil }, now),
  };
}

/** The App Store sends a notification again later unless the response status is 200 to 206. */
export async function receiveStoreNotification(
  context: Context,
  _caller: unknown,
  { signedPayload }: Input<'receiveStoreNotification'>,
): Promise<Output<'receiveStoreNotification'>> {
  const event = await callVerifier(context, (verifier) =>
    verifier.verifyNotification(signedPayload),
  );
  if (event === 'invalid') throw new Refusal('purchase_invalid');
  if (event !== 'ignored') await recordStoreEvent(context, event);
  return {};
}
