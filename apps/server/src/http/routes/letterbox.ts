import type { letterboxEndpoints } from '@penpal/contract';
import { getLetterbox, updateLetterbox } from '../../features/members/letterbox';
import type { Handlers } from '../handler';

export const letterboxHandlers: Handlers<typeof letterboxEndpoints> = {
  getLetterbox,
  updateLetterbox,
};
