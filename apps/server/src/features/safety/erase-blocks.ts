import { formerMemberName } from '@penpal/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';

/**
 * Deletes a departing member's blocks in both directions, except those that still hide letters.
 * Call it after `eraseLetters`.
 */
export async function eraseBlocks(transaction: Database, memberId: string): Promise<void> {
  await transaction
    .deleteFrom('blocks')
    .where((eb) => eb.or({ blockerId: memberId, blockedId: memberId }))
    .where(
      sql<SqlBool>`not exists (
        select from connections
        where (requester_id, recipient_id) in ((blocker_id, blocked_id), (blocked_id, blocker_id))
      )`,
    )
    .execute();
  await transaction
    .updateTable('blocks')
    .set({ blockedName: formerMemberName })
    .where('blockedId', '=', memberId)
    .where('blockedName', 'is not', null)
    .execute();
}
