import type { Database } from '../../db/connection';

/** Blocking and reporting succeed for a hidden member, so they must for an id that never existed. */
export async function isKnownMember(db: Database, memberId: string): Promise<boolean> {
  const member = await db
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .executeTakeFirst();
  return member !== undefined;
}
