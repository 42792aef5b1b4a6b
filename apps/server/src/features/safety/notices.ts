import { Refusal, restrictionKinds, type Input, type MemberNotice } from '@penpal/contract';
import { subHours } from 'date-fns';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { buildPage, decodeCursor, isAfterCursor, pageRowLimit } from '../../db/paging';
import { lockMembers } from '../members/lock-members';
import type { Viewer } from '../members/viewer';
import { updateCase, type CaseRow } from './cases';

type NoticeRow = InferResult<ReturnType<typeof selectNotices>>[number];

/** Hidden content stays hidden, but its notice and the chance to appeal end after this time. */
const contentNoticeHours = 30 * 24;

const hiddenPostText = sql<string | null>`(
  select posts.text from cases join posts on posts.id = cases.target_id
  where cases.id = restrictions.case_id and restrictions.kind = 'post_hidden'
    and posts.author_id = restrictions.member_id
)`;

function selectNotices(db: Database, memberId: string, now: Date) {
  return db
    .selectFrom('restrictions')
    .selectAll()
    .select(hiddenPostText.as('postText'))
    .where('memberId', '=', memberId)
    .where('liftedAt', 'is', null)
    .where((eb) =>
      eb.or([
        eb('kind', 'in', restrictionKinds),
        eb('createdAt', '>', subHours(now, contentNoticeHours)),
      ]),
    );
}

function toNotice({ id, kind, reason, postText, appealState, createdAt }: NoticeRow): MemberNotice {
  return { id, kind, reason, postText, appealState, createdAt: createdAt.toISOString() };
}

export async function listNotices(context: Context, viewer: Viewer, input: Input<'listNotices'>) {
  const rows = await selectNotices(context.db, viewer.id, context.clock.now())
    .where(isAfterCursor('createdAt', 'id', decodeCursor(input.cursor)))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(pageRowLimit)
    .execute();
  return buildPage(rows, (row) => row.createdAt, toNotice);
}

function queueAppeal(transaction: Database, caseRow: CaseRow, now: Date) {
  if (!caseRow.closedAt) return updateCase(transaction, caseRow.id, { hasPendingAppeal: true });
  return updateCase(transaction, caseRow.id, {
    state: 'appealed',
    hasPendingAppeal: true,
    queuedAt: now,
    closedAt: null,
    // The appeal's text must be erased in its turn.
    isEvidenceErased: false,
  });
}

/** Stores a restriction's one appeal and puts its case in the queue. A true retry is harmless. */
export function appealNotice(context: Context, viewer: Viewer, input: Input<'appealNotice'>) {
  return context.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [viewer.id]);
    const now = context.clock.now();
    const restriction = await selectNotices(transaction, viewer.id, now)
      .where('id', '=', input.id)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    const isRetry = restriction.appealState === 'pending' && restriction.appealText === input.text;
    if (isRetry) return toNotice(restriction);
    if (restriction.appealState !== 'available') throw new Refusal('already_appealed');

    const caseRow = await transaction
      .selectFrom('cases')
      .selectAll()
      .where('id', '=', restriction.caseId)
      .executeTakeFirstOrThrow();
    await queueAppeal(transaction, caseRow, now);
    await transaction
      .updateTable('restrictions')
      .set({ appealState: 'pending', appealText: input.text })
      .where('id', '=', restriction.id)
      .execute();
    return toNotice({ ...restriction, appealState: 'pending' });
  });
}

export async function rejectAppeals(transaction: Database, caseId: string): Promise<void> {
  await transaction
    .updateTable('restrictions')
    .set({ appealState: 'rejected' })
    .where('caseId', '=', caseId)
    .where('appealState', '=', 'pending')
    .where('liftedAt', 'is', null)
    .execute();
}
