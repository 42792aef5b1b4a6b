import { limits, Refusal, type Draft, type Input } from '@penpal/contract';
import { subDays } from 'date-fns';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { buildPage, decodeCursor, isAfterCursor, pageRowLimit } from '../../db/paging';
import { lockLiveMember } from '../members/lock-members';
import type { Viewer } from '../members/viewer';

const emptyDraftRetentionDays = 90;

export function selectUnsentDrafts(db: Database, memberId: string) {
  const isUnsent = sql<SqlBool>`not exists (
    select from letters
    where letters.id = drafts.id and letters.sender_id = drafts.member_id
      and letters.body = drafts.body
  )`;
  return db
    .selectFrom('drafts')
    .where('memberId', '=', memberId)
    .where('body', '<>', sql.lit(''))
    .where(isUnsent);
}

export async function listDrafts(context: Context, viewer: Viewer, input: Input<'listDrafts'>) {
  const rows = await selectUnsentDrafts(context.db, viewer.id)
    .selectAll()
    .where(isAfterCursor('createdAt', 'id', decodeCursor(input.cursor)))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(pageRowLimit)
    .execute();
  return buildPage(
    rows,
    (row) => row.createdAt,
    (row): Draft => row,
  );
}

async function isDraftSent(db: Database, memberId: string, draft: Draft): Promise<boolean> {
  const letter = await db
    .selectFrom('letters')
    .select('id')
    .where('id', '=', draft.id)
    .where('senderId', '=', memberId)
    .where('body', '=', draft.body)
    .executeTakeFirst();
  return letter !== undefined;
}

async function assertBelowDraftLimit(db: Database, memberId: string): Promise<void> {
  const drafts = await selectUnsentDrafts(db, memberId).select('id').execute();
  if (drafts.length >= limits.maxDrafts) throw new Refusal('draft_limit');
}

export function saveDraft(
  context: Context,
  viewer: Viewer,
  { baseRevision, ...input }: Input<'saveDraft'>,
) {
  return context.db.transaction().execute(async (transaction) => {
    await lockLiveMember(transaction, viewer.id);
    const isSent = await isDraftSent(transaction, viewer.id, input);
    const storedDraft = await transaction
      .selectFrom('drafts')
      .selectAll()
      .where('memberId', '=', viewer.id)
      .where('recipientId', '=', input.recipientId)
      .executeTakeFirst();
    if (storedDraft && storedDraft.revision !== baseRevision) return { draft: storedDraft, isSent };

    const isFinished = isSent || input.body === '';
    const now = context.clock.now();
    const draft = isFinished ? { ...input, body: '', tickedQuestions: [], createdAt: now } : input;
    if (draft.body && !storedDraft?.body) await assertBelowDraftLimit(transaction, viewer.id);
    if (draft.body || storedDraft) {
      await transaction
        .insertInto('drafts')
        .values({ ...draft, memberId: viewer.id, createdAt: now })
        .onConflict((conflict) => conflict.columns(['memberId', 'recipientId']).doUpdateSet(draft))
        .execute();
    }
    return { draft, isSent };
  });
}

/** Hourly. A device that has been offline for longer than this restores its copy of the draft. */
export async function deleteOldEmptyDrafts(context: Context): Promise<void> {
  await context.db
    .deleteFrom('drafts')
    .where('body', '=', '')
    .where('createdAt', '<', subDays(context.clock.now(), emptyDraftRetentionDays))
    .execute();
}
