import { limits, Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import { enforceSignInMailLimits, sendSignInMail, type Visitor } from '../accounts/request-sign-in';
import { createSignInAttempt, redeemCode, redeemLink } from '../accounts/sign-in-attempts';
import { appendAuditEntry } from './audit-log';
import { findStaff } from './manage-staff';
import { createStaffSession } from './staff-sessions';

/**
 * Stores an attempt and sends a mail for every address, so that neither the response nor its timing
 * shows who is staff. Only the mail to a moderator holds the code.
 */
export async function requestStaffSignIn(
  context: Context,
  visitor: Visitor,
  { email }: Input<'requestStaffSignIn'>,
) {
  await enforceSignInMailLimits(context, visitor, email);
  const { attemptId, code, link } = await createSignInAttempt(context, 'staff', email);
  const consoleLink = `${context.config.publicUrl}/console/sign-in${new URL(link).hash}`;

  const paragraphs = (await findStaff(context.db, email))
    ? [
        `Your code for the moderation console is ${code}`,
        `Or sign in with this link:\n${consoleLink}`,
        `Use either one within ${limits.signInMinutes} minutes, and do not share it.`,
      ]
    : ['This address has no access to the moderation console of Pen Pal Letter.'];
  await sendSignInMail(context, {
    to: email,
    subject: 'Sign in to the moderation console',
    paragraphs,
  });
  return { attemptId };
}

async function signInVerifiedStaff(context: Context, email: string): Promise<string> {
  const staff = await findStaff(context.db, email);
  if (!staff) throw new Refusal('sign_in_expired');
  await appendAuditEntry(context.db, {
    staffId: staff.id,
    action: 'sign_in',
    createdAt: context.clock.now(),
  });
  return createStaffSession(context, staff.id);
}

export async function signInStaffWithCode(context: Context, input: Input<'signInStaffWithCode'>) {
  return signInVerifiedStaff(context, await redeemCode(context, 'staff', input));
}

/** The link still works after wrong codes, which anyone can submit, have locked the address. */
export async function signInStaffWithLink(context: Context, input: Input<'signInStaffWithLink'>) {
  return signInVerifiedStaff(context, await redeemLink(context, input.token, 'staff'));
}
