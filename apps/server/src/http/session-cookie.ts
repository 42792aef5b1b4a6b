import { apiPrefix, type Session } from '@penpal/contract';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { sessionDays } from '../features/accounts/sessions';
import { defineTokenCookie } from './token-cookie';

export const sessionCookie = defineTokenCookie(
  'refresh_token',
  `${apiPrefix}/session`,
  sessionDays * secondsInDay,
);

/** For `cookie` delivery, moves the refresh token out of the body, where scripts could read it. */
export function deliverSession(
  context: Context,
  reply: FastifyReply,
  session: Required<Session>,
  tokenDelivery: 'body' | 'cookie',
): Session {
  if (tokenDelivery === 'body') return session;
  const { refreshToken, ...body } = session;
  sessionCookie.setToken(context, reply, refreshToken);
  return body;
}
