import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { selectMemberTransactions } from './store-transactions';

// A period ends early when the next one starts: an upgrade's notification holds only the new
// transaction, so the replaced one may never be marked. `least` and `greatest` ignore nulls.
const periodEnd = sql<Date>`least(
  greatest(expires_at, grace_ends_at),
  lead(purchased_at) over (partition by subscription_id order by purchased_at, transaction_id)
)`;

/** Derives `premiumUntil` from the member's store transactions. The caller locks the member. */
export async function updateEntitlement(
  transaction: Database,
  memberId: string,
): Promise<Date | null> {
  const periods = selectMemberTransactions(transaction, memberId).select([
    'isRevoked',
    periodEnd.as('endsAt'),
  ]);
  const { premiumUntil } = await transaction
    .selectFrom(periods.as('period'))
    .select(({ fn }) => fn.max<Date | null>('endsAt').as('premiumUntil'))
    .where('isRevoked', '=', false)
    .executeTakeFirstOrThrow();

  await transaction.deleteFrom('entitlements').where('memberId', '=', memberId).execute();
  if (premiumUntil) {
    await transaction.insertInto('entitlements').values({ memberId, premiumUntil }).execute();
  }
  return premiumUntil;
}
