import { limits, Refusal } from '@penpal/contract';
import { addSeconds } from 'date-fns';
import type { Database } from '../../db/connection';

/** The member's current counting period. A period starts at its first post. */
async function readPostQuota(db: Database, memberId: string, now: Date) {
  const quota = await db
    .selectFrom('postQuotas')
    .select(['count', 'resetsAt'])
    .where('memberId', '=', memberId)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return quota ?? { count: 0, resetsAt: addSeconds(now, limits.posts.seconds) };
}

export async function assertPostQuotaLeft(db: Database, memberId: string, now: Date) {
  const { count, resetsAt } = await readPostQuota(db, memberId, now);
  if (count >= limits.posts.count) {
    throw new Refusal('post_limit', { retryAt: resetsAt.toISOString() });
  }
}

/** Counts one stored post. The caller holds the member's lock. */
export async function spendPostQuota(transaction: Database, memberId: string, now: Date) {
  const { count, resetsAt } = await readPostQuota(transaction, memberId, now);
  const quota = { count: count + 1, resetsAt };
  await transaction
    .insertInto('postQuotas')
    .values({ memberId, ...quota })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(quota))
    .execute();
}
