import { limits, Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import { enforceRateLimit } from '../../rate-limit';
import { createSignInAttempt } from './sign-in-attempts';

/** A caller who is not signed in. */
export interface Visitor {
  ipAddress: string;
}

export async function enforceSignInMailLimits(context: Context, visitor: Visitor, email: string) {
  const { signInMailsPerIpAddress, signInMailsPerAddress } = limits;
  await enforceRateLimit(context, 'network_mail_limit', signInMailsPerIpAddress, visitor.ipAddress);
  await enforceRateLimit(context, 'address_mail_limit', signInMailsPerAddress, email);
}

interface SignInMail {
  to: string;
  subject: string;
  paragraphs: string[];
}

export async function sendSignInMail(context: Context, { to, subject, paragraphs }: SignInMail) {
  const footer = 'If you did not ask to sign in, you can ignore this email.';
  const outcome = await context.services.mailer
    .send({ to, subject, text: [...paragraphs, footer].join('\n\n') })
    .catch((error: unknown) => {
      context.logger.error({ err: error }, 'sign-in mail failed');
      throw new Refusal('mail_unavailable');
    });
  if (outcome === 'rejected') throw new Refusal('mail_rejected');
}

/** Never reads `accounts`, so neither the response nor its timing shows whether one exists. */
export async function requestSignIn(
  context: Context,
  visitor: Visitor,
  { email }: Input<'requestSignIn'>,
) {
  await enforceSignInMailLimits(context, visitor, email);
  const { attemptId, code, link } = await createSignInAttempt(context, 'member', email);

  const paragraphs = [
    `Your code for Pen Pal Letter is ${code}`,
    `Or sign in with this link:\n${link}`,
    `Use either one within ${limits.signInMinutes} minutes, and do not share it.`,
  ];
  await sendSignInMail(context, { to: email, subject: 'Sign in to Pen Pal Letter', paragraphs });
  return { attemptId };
}
