import type { letterEndpoints } from '@penpal/contract';
import {
  acceptRequest,
  declineRequest,
  withdrawRequest,
} from '../../features/letters/answer-request';
import { endCorrespondence } from '../../features/letters/end-correspondence';
import { getMailboxBadges, listMailbox } from '../../features/letters/list-mailbox';
import { openLetter } from '../../features/letters/open-letter';
import { choosePace } from '../../features/letters/pace';
import { readThread } from '../../features/letters/read-thread';
import { sendLetter } from '../../features/letters/send-letter';
import type { Handlers } from '../handler';

export const letterHandlers: Handlers<typeof letterEndpoints> = {
  sendLetter,
  openLetter,
  acceptRequest,
  declineRequest,
  withdrawRequest,
  listMailbox,
  endCorrespondence,
  choosePace,
  getMailboxBadges,
  readThread,
};
