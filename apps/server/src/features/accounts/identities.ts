import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { computeKeyedHash } from '../../secrets';

/** Recognises a sign-in identity after its account is gone, without storing the identity. */
export function hashIdentity(context: Context, kind: 'email' | 'apple', value: string): string {
  return computeKeyedHash(context.config, `identity-${kind}`, value);
}

/** The hash of each identity that signs in to the account. */
export async function listIdentityHashes(
  context: Context,
  db: Database,
  accountId: string,
): Promise<string[]> {
  const account = await db
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirst();
  const appleIdentities = await db
    .selectFrom('appleIdentities')
    .select('subject')
    .where('accountId', '=', accountId)
    .execute();

  const identityHashes = appleIdentities.map(({ subject }) =>
    hashIdentity(context, 'apple', subject),
  );
  if (account?.email) identityHashes.push(hashIdentity(context, 'email', account.email));
  return identityHashes;
}
