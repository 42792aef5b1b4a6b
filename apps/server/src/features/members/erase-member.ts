import type { Database } from '../../db/connection';
import { removePhoto } from './photos';

/** Blanks the member's row, which stays as the "Former member" of their letters. */
export async function eraseMember(
  transaction: Database,
  memberId: string,
  now: Date,
): Promise<void> {
  await removePhoto(transaction, memberId);
  await transaction
    .updateTable('members')
    .set({
      deletedAt: now,
      displayName: '',
      country: null,
      interests: [],
      lifestyleTags: [],
      bio: '',
      languages: [],
      letterLength: null,
      replyRhythm: null,
      firstLetterQuestion: '',
      isRequestsPaused: false,
      requestCap: null,
      requiresSharedLanguage: false,
      acceptedAgeBands: [],
      isPhotoForPenPalsOnly: false,
      awayUntil: null,
      awayEndsAt: null,
    })
    .where('id', '=', memberId)
    .execute();
}
