import { Refusal } from '@penpal/contract';
import type { Database } from '../../db/connection';

/** Serialises the age gate, profile saves and deletion. Take it before `lockMembers`. */
export function lockAccount(transaction: Database, accountId: string) {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('session_ended'));
}

/** Deletes the sign-in identity with its sessions and sign-in attempts. */
export async function deleteAccountRows(transaction: Database, accountId: string): Promise<void> {
  const { email } = await transaction
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await transaction
    .deleteFrom('signInAttempts')
    .where('email', '=', email)
    .where('audience', '=', 'member')
    .execute();
}
