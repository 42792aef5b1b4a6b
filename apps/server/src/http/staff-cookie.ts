import { apiPrefix } from '@penpal/contract';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { staffSessionHours } from '../features/staff/staff-sessions';

const cookieName = 'staff_token';
const cookiePath = `${apiPrefix}/staff`;

export function readStaffCookie(request: FastifyRequest): string {
  return request.cookies[cookieName] ?? '';
}

export function clearStaffCookie(reply: FastifyReply): void {
  reply.clearCookie(cookieName, { path: cookiePath });
}

export function deliverStaffToken(
  context: Context,
  reply: FastifyReply,
  accessToken: string,
  tokenDelivery: 'body' | 'cookie',
): { accessToken?: string } {
  if (tokenDelivery === 'body') return { accessToken };
  reply.setCookie(cookieName, accessToken, {
    path: cookiePath,
    httpOnly: true,
    sameSite: 'strict',
    secure: context.config.publicUrl.startsWith('https:'),
    maxAge: staffSessionHours * secondsInHour,
  });
  return {};
}
