import { apiPrefix, type Session } from '@penpal/contract';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { sessionDays } from '../features/accounts/sessions';

const cookieName = 'refresh_token';
const cookiePath = `${apiPrefix}/session`;

export function readSessionCookie(reply: FastifyReply): string | undefined {
  return reply.request.cookies[cookieName];
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(cookieName, { path: cookiePath });
}

/** For `cookie` delivery, moves the refresh token out of the body, where scripts could read it. */
export function deliverSession(
  context: Context,
  reply: FastifyReply,
  session: Required<Session>,
  tokenDelivery: 'body' | 'cookie',
): Session {
  if (tokenDelivery === 'body') return session;
  const { refreshToken, ...body } = session;
  reply.setCookie(cookieName, refreshToken, {
    path: cookiePath,
    httpOnly: true,
    sameSite: 'strict',
    secure: context.config.publicUrl.startsWith('https:'),
    maxAge: sessionDays * secondsInDay,
  });
  return body;
}
