import { Refusal } from '@penpal/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';

/**
 * The pair lock. Sending, answering, blocking, restricting and deleting all take it, then read the
 * state they depend on. Rows lock in id order, so lock every member in one call to avoid deadlock.
 */
export async function lockMembers(transaction: Database, memberIds: string[]): Promise<void> {
  await sql`
    select from members where id = any(${memberIds}::uuid[]) order by id for no key update
  `.execute(transaction);
}

/** Locks one member for a write to their own data, which must not outlive their deletion. */
export async function lockLiveMember(transaction: Database, memberId: string): Promise<void> {
  await transaction
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('session_ended'));
}
