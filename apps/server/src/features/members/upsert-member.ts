import type { Input } from '@penpal/contract';
import type { Database } from '../../db/connection';

export type ProfileFields = Omit<Input<'saveProfile'>, 'acceptsTerms'>;

/** Creates the account's member or updates its profile. The caller holds the account's row lock. */
export async function upsertMember(
  transaction: Database,
  accountId: string,
  profile: ProfileFields,
  now: Date,
): Promise<{ id: string; isNew: boolean }> {
  // Not ON CONFLICT: that would consume a serial number on each edit, and picks sample by them.
  const updatedMember = await transaction
    .updateTable('members')
    .set(profile)
    .where('authUid', '=', accountId)
    .returning('id')
    .executeTakeFirst();
  if (updatedMember) return { id: updatedMember.id, isNew: false };

  const { id } = await transaction
    .insertInto('members')
    .values({
      ...profile,
      authUid: accountId,
      termsAcceptedAt: now,
      lastActiveAt: now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, isNew: true };
}
