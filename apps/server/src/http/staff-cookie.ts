import { apiPrefix } from '@penpal/contract';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { staffSessionHours } from '../features/staff/staff-sessions';
import { defineTokenCookie } from './token-cookie';

export const staffCookie = defineTokenCookie(
  'staff_token',
  `${apiPrefix}/staff`,
  staffSessionHours * secondsInHour,
);

export function deliverStaffToken(
  context: Context,
  reply: FastifyReply,
  accessToken: string,
  tokenDelivery: 'body' | 'cookie',
): { accessToken?: string } {
  if (tokenDelivery === 'body') return { accessToken };
  staffCookie.setToken(context, reply, accessToken);
  return {};
}
