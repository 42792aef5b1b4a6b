import type { Input } from '@penpal/contract';
import type { Context } from '../../context';
import { upsertAccount } from './account-rows';
import { assertNoAgeRefusal } from './age-refusals';
import { hashIdentity } from './identities';
import type { Visitor } from './request-sign-in';
import { createSession } from './sessions';
import { findLinkAttempt, redeemCode, redeemLink } from './sign-in-attempts';

/** Starts a session for an address whose ownership is proven, creating its account if needed. */
export async function signInVerifiedEmail(context: Context, email: string) {
  await assertNoAgeRefusal(context, [hashIdentity(context, 'email', email)]);
  return createSession(context, await upsertAccount(context.db, email, context.clock.now()));
}

export async function signInWithCode(context: Context, input: Input<'signInWithCode'>) {
  return signInVerifiedEmail(context, await redeemCode(context, 'member', input));
}

export async function signInWithLink(context: Context, input: Input<'signInWithLink'>) {
  return signInVerifiedEmail(context, await redeemLink(context, input.token));
}

export async function previewSignInLink(
  context: Context,
  _visitor: Visitor,
  input: Input<'previewSignInLink'>,
) {
  const attempt = await findLinkAttempt(context, input.token);
  return { attemptId: attempt.id, email: attempt.email };
}
