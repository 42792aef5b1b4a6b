import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';

/**
 * Removes a departing member's pending requests, closes their connections, and removes the letters
 * whose other member has left too. The caller holds `lockMembers` on the member.
 */
export async function eraseLetters(
  transaction: Database,
  memberId: string,
  now: Date,
): Promise<void> {
  // Two pen pals who leave together queue on these row locks, so the second sees that the first left.
  const connections = await transaction
    .selectFrom('connections')
    .select('id')
    .where((eb) => eb.or({ requesterId: memberId, recipientId: memberId }))
    .orderBy('id')
    .forUpdate()
    .execute();
  const isOwnConnection = sql<SqlBool>`connections.id = any(${connections.map(({ id }) => id)}::uuid[])`;
  const hasOtherMemberLeft = sql<SqlBool>`exists (
    select from members
    where members.id in (requester_id, recipient_id) and members.id <> ${memberId}
      and members.deleted_at is not null
  )`;

  await transaction
    .deleteFrom('connections')
    .where(isOwnConnection)
    .where((eb) => eb.or([eb('state', '=', 'pending'), hasOtherMemberLeft]))
    .execute();
  await transaction
    .updateTable('connections')
    .set({ state: 'closed', endedAt: now, endReason: 'deleted', endedById: memberId })
    .where(isOwnConnection)
    .where('state', '=', 'accepted')
    .execute();
  await transaction.deleteFrom('letterQuotas').where('memberId', '=', memberId).execute();
  await transaction
    .deleteFrom('requestWaits')
    .where((eb) => eb.or({ requesterId: memberId, recipientId: memberId }))
    .execute();
}
