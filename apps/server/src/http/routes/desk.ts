import type { deskEndpoints } from '@penpal/contract';
import { listDrafts, saveDraft } from '../../features/desk/drafts';
import { getNote, saveNote } from '../../features/desk/notes';
import { searchLetters } from '../../features/desk/search-letters';
import { findHiddenIds } from '../../features/members/find-hidden-ids';
import type { Handlers } from '../handler';

export const deskHandlers: Handlers<typeof deskEndpoints> = {
  listDrafts,
  saveDraft,
  getNote,
  saveNote,
  searchLetters,
  findHiddenIds,
};
