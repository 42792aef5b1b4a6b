import { limits, Refusal, type Input, type Letterbox } from '@penpal/contract';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { getDateInZone, getStartOfDate } from './local-day';
import { lockLiveMember } from './lock-members';
import { retirePhotoUrl } from './photos';
import type { Viewer } from './viewer';

function readLetterbox(db: Database, memberId: string, now: Date): Promise<Letterbox> {
  return db
    .selectFrom('members')
    .select([
      'isRequestsPaused',
      'requestCap',
      'requiresSharedLanguage',
      'acceptedAgeBands',
      'isPhotoForPenPalsOnly',
      sql<string | null>`case when away_ends_at > ${now} then away_until end`.as('awayUntil'),
    ])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
}

function assertValidReturnDate(returnDate: string, today: string): void {
  const dayCount = differenceInCalendarDays(parseISO(returnDate), parseISO(today));
  if (dayCount >= 1 && dayCount <= limits.maxAwayDays) return;
  const fieldErrors = { awayUntil: 'Choose a day after today and within a year.' };
  throw new Refusal('invalid_input', { fieldErrors });
}

export function getLetterbox(context: Context, viewer: Viewer) {
  return readLetterbox(context.db, viewer.id, context.clock.now());
}

export async function updateLetterbox(
  context: Context,
  viewer: Viewer,
  input: Input<'updateLetterbox'>,
) {
  const now = context.clock.now();
  if (input.awayUntil) assertValidReturnDate(input.awayUntil, getDateInZone(now, viewer.timeZone));

  return context.db.transaction().execute(async (transaction) => {
    await lockLiveMember(transaction, viewer.id);
    const letterbox = { ...(await readLetterbox(transaction, viewer.id, now)), ...input };
    const awayEndsAt = letterbox.awayUntil
      ? getStartOfDate(letterbox.awayUntil, viewer.timeZone)
      : null;
    await transaction
      .updateTable('members')
      .set({ ...letterbox, awayEndsAt })
      .where('id', '=', viewer.id)
      .execute();
    if (input.isPhotoForPenPalsOnly) await retirePhotoUrl(transaction, viewer.id);
    return letterbox;
  });
}
