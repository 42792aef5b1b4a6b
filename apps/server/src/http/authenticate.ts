import type { Access } from '@penpal/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { authenticateAccount, authenticateMember } from '../features/accounts/authenticate';
import type { Visitor } from '../features/accounts/request-sign-in';
import type { Account, Viewer } from '../features/members/viewer';
import { authenticateModerator, type Moderator } from '../features/staff/staff-sessions';
import { staffCookie } from './staff-cookie';

export interface CallersByAccess {
  public: Visitor;
  account: Account;
  member: Viewer;
  staff: Moderator;
}

export async function authenticateCaller(
  context: Context,
  request: FastifyRequest,
  access: Access,
): Promise<CallersByAccess[Access]> {
  const bearerToken = request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
  switch (access) {
    case 'public':
      return { ipAddress: request.ip };
    case 'account':
      return authenticateAccount(context, bearerToken);
    case 'member':
      return authenticateMember(context, bearerToken);
    case 'staff':
      return authenticateModerator(context, bearerToken || staffCookie.readToken(request));
  }
}
