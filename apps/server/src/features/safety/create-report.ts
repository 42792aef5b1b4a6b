import { limits, Refusal, type Input, type ReportReason } from '@penpal/contract';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { enforceRateLimit } from '../../rate-limit';
import { listIdentityHashes } from '../accounts/identities';
import { lockMembers } from '../members/lock-members';
import type { Viewer } from '../members/viewer';
import { storeBlock } from './blocks';
import { findOrCreateOpenCase, updateCase } from './cases';
import { readSnapshot, storeEvidence } from './evidence';
import { isKnownMember } from './is-known-member';
import { addAutomaticRestrictions } from './restrictions';

type ReportInput = Input<'createReport'>;

const maxCombinedNoteLength = 20 * limits.reportNote.max;
const underageDismissalLimit = { count: 2, hours: 90 * 24 };

/** One underage report pauses a member's messaging, so repeated false ones lose that power. */
async function assertMayReportUnderage(
  db: Database,
  reporterId: string,
  authorId: string,
  now: Date,
): Promise<void> {
  const dismissals = await db
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'reports.caseId')
    .select(['cases.authorId', 'cases.closedAt'])
    .where('reports.reporterId', '=', reporterId)
    .where('reports.state', '=', 'dismissed')
    .where('reports.reason', '=', 'underage')
    .execute();
  const windowStart = subHours(now, underageDismissalLimit.hours);
  const recentDismissals = dismissals.filter(({ closedAt }) => closedAt && closedAt > windowStart);
  const isRepeat = dismissals.some((dismissal) => dismissal.authorId === authorId);
  if (isRepeat || recentDismissals.length >= underageDismissalLimit.count) {
    throw new Refusal('report_reason_unavailable');
  }
}

/**
 * A reporter has one report in a case. A repeat adds to its note, and replaces any reason
 * other than `underage`.
 */
async function upsertReport(
  transaction: Database,
  report: { caseId: string; reporterId: string; reason: ReportReason; note: string },
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('reports')
    .values({ ...report, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['caseId', 'reporterId']).doUpdateSet({
        reason: sql`case when reports.reason = 'underage' then 'underage' else excluded.reason end`,
        note: sql`case
          when strpos(reports.note, excluded.note) > 0 then reports.note
          when reports.note = '' then excluded.note
          else left(reports.note || chr(10) || excluded.note, ${sql.lit(maxCombinedNoteLength)})
        end`,
      }),
    )
    .execute();
}

function updateReportSummary(transaction: Database, caseId: string) {
  return updateCase(transaction, caseId, {
    reportCount: sql`(select count(*) from reports where case_id = cases.id)`,
    reasons: sql`array(
      select reason from reports where case_id = cases.id
      group by reason order by count(*) desc, min(created_at)
    )`,
  });
}

export async function createReport(context: Context, viewer: Viewer, input: ReportInput) {
  const { reason, note } = input;
  if (input.targetType === 'user' && !(await isKnownMember(context.db, input.targetId))) return {};
  // Read before the lock, so that an author who deletes the content meanwhile cannot void the report.
  const snapshot = await readSnapshot(context.db, input, viewer.id, context.clock.now());
  const { authorId } = snapshot;
  if (authorId === viewer.id) {
    throw new Refusal('invalid_input', {
      fieldErrors: { targetId: 'You cannot report yourself.' },
    });
  }
  const [identityHash = viewer.id] = await listIdentityHashes(
    context,
    context.db,
    viewer.accountId,
  );
  await enforceRateLimit(context, 'report_limit', limits.reports, identityHash);

  await context.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [viewer.id, authorId]);
    const now = context.clock.now();
    if (reason === 'underage') await assertMayReportUnderage(transaction, viewer.id, authorId, now);

    const { id: caseId } = await findOrCreateOpenCase(transaction, input, authorId, now);
    await upsertReport(transaction, { caseId, reporterId: viewer.id, reason, note }, now);
    await storeEvidence(transaction, caseId, snapshot, now);
    // Before an auto-hide, while the author's name is still visible to the blocker.
    if (input.alsoBlock) await storeBlock(transaction, viewer.id, authorId, now);
    const caseRow = await updateReportSummary(transaction, caseId);
    await addAutomaticRestrictions(transaction, caseRow, now);
  });
  return {};
}
