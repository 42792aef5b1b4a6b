import type { safetyEndpoints } from '@penpal/contract';
import { deleteAccount } from '../../features/deletion/delete-account';
import { blockMember, listBlocks, unblockMember } from '../../features/safety/blocks';
import { createReport } from '../../features/safety/create-report';
import { listHiddenLetters } from '../../features/safety/list-hidden-letters';
import { appealNotice, listNotices } from '../../features/safety/notices';
import type { Handlers } from '../handler';
import { sessionCookie } from '../session-cookie';

export const safetyHandlers: Handlers<typeof safetyEndpoints> = {
  blockMember,
  unblockMember,
  listBlocks,
  createReport,
  listHiddenLetters,
  listNotices,
  appealNotice,
  async deleteAccount(context, account, _input, reply) {
    await deleteAccount(context, account);
    sessionCookie.clearToken(reply);
    return {};
  },
};
