import type { staffEndpoints } from '@penpal/contract';
import { decideCase } from '../../features/moderation/decide-case';
import { getCase } from '../../features/moderation/get-case';
import { listCases, listMemberCases } from '../../features/moderation/list-cases';
import { getMemberRecord, searchMembers } from '../../features/moderation/look-up-members';
import { openProfileCase } from '../../features/moderation/open-profile-case';
import { listAuditEntries } from '../../features/staff/audit-log';
import { deleteStaffSession } from '../../features/staff/staff-sessions';
import {
  requestStaffSignIn,
  signInStaffWithCode,
  signInStaffWithLink,
} from '../../features/staff/staff-sign-in';
import type { Handlers } from '../handler';
import { deliverStaffToken, staffCookie } from '../staff-cookie';

export const staffHandlers: Handlers<typeof staffEndpoints> = {
  requestStaffSignIn,
  listCases,
  getCase,
  decideCase,
  searchMembers,
  getMemberRecord,
  listMemberCases,
  openProfileCase,
  listAuditEntries,
  getStaffSession: (_context, moderator) => ({ email: moderator.email }),
  async signInStaffWithCode(context, _visitor, input, reply) {
    const token = await signInStaffWithCode(context, input);
    return deliverStaffToken(context, reply, token, input.tokenDelivery);
  },
  async signInStaffWithLink(context, _visitor, input, reply) {
    const token = await signInStaffWithLink(context, input);
    return deliverStaffToken(context, reply, token, input.tokenDelivery);
  },
  async signOutStaff(context, moderator, _input, reply) {
    await deleteStaffSession(context, moderator);
    staffCookie.clearToken(reply);
    return {};
  },
};
