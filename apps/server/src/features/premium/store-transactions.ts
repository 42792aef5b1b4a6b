// The newest signed version wins. The other columns in each comparison break ties on the signing
// time, so that the stored row never depends on the order in which events arrive.
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';
import type { StoreRenewal, StoreTransaction } from '../../services/store-verifier';

export async function saveStoreTransaction(
  transaction: Database,
  subscriptionId: string,
  storeTransaction: StoreTransaction,
): Promise<void> {
  const isNewer = sql<SqlBool>`(excluded.signed_at, excluded.is_revoked, excluded.expires_at)
    > (store_transactions.signed_at, store_transactions.is_revoked, store_transactions.expires_at)`;
  await transaction
    .insertInto('storeTransactions')
    .values({ subscriptionId, ...storeTransaction })
    .onConflict((conflict) =>
      conflict
        .columns(['subscriptionId', 'transactionId'])
        .doUpdateSet(storeTransaction)
        .where(isNewer),
    )
    .execute();
}

export async function saveRenewal(
  transaction: Database,
  subscriptionId: string,
  transactionId: string,
  { signedAt, willRenew, graceEndsAt }: StoreRenewal,
): Promise<void> {
  const isNewer = sql<SqlBool>`(renewal_signed_at is null
    or (${signedAt}, ${willRenew}, coalesce(${graceEndsAt}::timestamptz, '-infinity'))
      > (renewal_signed_at, will_renew, coalesce(grace_ends_at, '-infinity')))`;
  await transaction
    .updateTable('storeTransactions')
    .set({ willRenew, graceEndsAt, renewalSignedAt: signedAt })
    .where('subscriptionId', '=', subscriptionId)
    .where('transactionId', '=', transactionId)
    .where(isNewer)
    .execute();
}

export function selectMemberTransactions(db: Database, memberId: string) {
  return db
    .selectFrom('storeSubscriptions')
    .innerJoin('storeTransactions', 'storeTransactions.subscriptionId', 'storeSubscriptions.id')
    .where('storeSubscriptions.memberId', '=', memberId);
}
