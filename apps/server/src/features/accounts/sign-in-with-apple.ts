import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import { lockName } from '../../db/lock-name';
import type { AppleClaims } from '../../services/apple-identity';
import { upsertAccount } from './account-rows';
import { assertNoAgeRefusal } from './age-refusals';
import { redeemAppleNonce } from './apple-nonces';
import { encryptAppleRefreshToken } from './apple-revocation';
import { hashIdentity } from './identities';
import type { Visitor } from './request-sign-in';
import { createSession } from './sessions';

async function verifyCredential(context: Context, input: Input<'signInWithApple'>) {
  const { appleIdentity } = context.services;
  if (!appleIdentity) throw new Refusal('feature_off');
  const refuseAsUnavailable = (error: unknown) => {
    context.logger.error({ err: error }, 'request to Apple failed');
    throw new Refusal('apple_unavailable');
  };

  const claims = await appleIdentity
    .verifyIdentityToken(input.identityToken, context.clock.now())
    .catch(refuseAsUnavailable);
  if (!claims) throw new Refusal('apple_token_invalid');
  await redeemAppleNonce(context, claims.nonce);

  const grant = await appleIdentity
    .exchangeAuthorizationCode(input.authorizationCode)
    .catch(refuseAsUnavailable);
  if (grant?.subject !== claims.subject) throw new Refusal('apple_token_invalid');
  return { claims, refreshToken: grant.refreshToken };
}

/** Returns the subject's account id. A new subject joins the account of its verified address. */
function upsertAppleIdentity(context: Context, claims: AppleClaims, encryptedRefreshToken: string) {
  const { subject, verifiedEmail } = claims;
  return context.db.transaction().execute(async (transaction) => {
    // Two concurrent first sign-ins must not create two accounts.
    await lockName(transaction, subject);
    const storedIdentity = await transaction
      .updateTable('appleIdentities')
      .set({ encryptedRefreshToken })
      .where('subject', '=', subject)
      .returning('accountId')
      .executeTakeFirst();
    if (storedIdentity) return storedIdentity.accountId;

    const accountId = await upsertAccount(transaction, verifiedEmail, context.clock.now());
    await transaction
      .insertInto('appleIdentities')
      .values({ subject, accountId, encryptedRefreshToken })
      .execute();
    return accountId;
  });
}

export async function signInWithApple(
  context: Context,
  _visitor: Visitor,
  input: Input<'signInWithApple'>,
) {
  const { claims, refreshToken } = await verifyCredential(context, input);
  const { subject, verifiedEmail } = claims;

  const identityHashes = [hashIdentity(context, 'apple', subject)];
  if (verifiedEmail) identityHashes.push(hashIdentity(context, 'email', verifiedEmail));
  await assertNoAgeRefusal(context, identityHashes);

  const encryptedRefreshToken = await encryptAppleRefreshToken(context, refreshToken);
  return createSession(context, await upsertAppleIdentity(context, claims, encryptedRefreshToken));
}
