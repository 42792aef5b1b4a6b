import { Refusal } from '@penpal/contract';
import type { Database } from '../../db/connection';
import { eraseAppleIdentities } from './apple-revocation';

/** Returns the id of the account with `email`, creating it if needed. Null always creates one. */
export async function upsertAccount(db: Database, email: string | null, now: Date) {
  const account = await db
    .insertInto('accounts')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}

/** Serialises the age gate, profile saves and deletion. Take it before `lockMembers`. */
export function lockAccount(transaction: Database, accountId: string) {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('session_ended'));
}

/** Deletes the account with its identities, sessions, push devices and sign-in attempts. */
export async function deleteAccountRows(
  transaction: Database,
  accountId: string,
  now: Date,
): Promise<void> {
  await eraseAppleIdentities(transaction, accountId, now);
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
