import { Refusal } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { lockName } from '../../db/lock-name';
import type { StoreEvent } from '../../services/store-verifier';
import { lockMembers } from '../members/lock-members';
import { updateEntitlement } from './entitlement';
import { saveRenewal, saveStoreTransaction } from './store-transactions';

/** Locks the subscription and returns its first live member of: owner, purchaser, claimant. */
async function lockOwner(
  transaction: Database,
  { environment, originalTransactionId, purchaserId }: StoreEvent,
  claimantId: string | undefined,
): Promise<string | null> {
  // An advisory lock, because the row may not exist, and deletion locks the member before the row.
  await lockName(transaction, `store-subscription/${environment}/${originalTransactionId}`);

  const subscription = await transaction
    .selectFrom('storeSubscriptions')
    .select('memberId')
    .where('environment', '=', environment)
    .where('originalTransactionId', '=', originalTransactionId)
    .executeTakeFirst();
  const candidateIds = [subscription?.memberId, purchaserId, claimantId].filter(
    (id) => typeof id === 'string',
  );
  if (candidateIds.length === 0) return null;

  await lockMembers(transaction, candidateIds);
  const liveMembers = await transaction
    .selectFrom('members')
    .select('id')
    .where('id', 'in', candidateIds)
    .where('deletedAt', 'is', null)
    .execute();
  return candidateIds.find((id) => liveMembers.some((member) => member.id === id)) ?? null;
}

/**
 * Stores a verified event and returns the owner's new `premiumUntil`. `claimantId` is the member
 * who submitted the event, and is refused if another live member owns the subscription.
 */
export function recordStoreEvent(
  context: Context,
  event: StoreEvent,
  claimantId?: string,
): Promise<Date | null> {
  const { environment, originalTransactionId, storeTransaction, renewal } = event;
  return context.db.transaction().execute(async (transaction) => {
    const memberId = await lockOwner(transaction, event, claimantId);
    if (claimantId && memberId !== claimantId) throw new Refusal('purchase_owned');

    const { id: subscriptionId } = await transaction
      .insertInto('storeSubscriptions')
      .values({ environment, originalTransactionId, memberId })
      .onConflict((conflict) =>
        conflict.columns(['environment', 'originalTransactionId']).doUpdateSet({ memberId }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await saveStoreTransaction(transaction, subscriptionId, storeTransaction);
    if (renewal) {
      await saveRenewal(transaction, subscriptionId, storeTransaction.transactionId, renewal);
    }
    return memberId ? updateEntitlement(transaction, memberId) : null;
  });
}
