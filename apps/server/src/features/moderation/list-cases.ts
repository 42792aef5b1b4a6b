import type { CaseSummary, Input, Page } from '@penpal/contract';
import { sql, type InferResult, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import {
  buildPage,
  decodeCursor,
  isAfterCursor,
  pageRowLimit,
  refuseInvalidCursor,
} from '../../db/paging';
import { selectDisplayName } from '../members/member-summary';
import { appendAuditEntry } from '../staff/audit-log';
import type { Moderator } from '../staff/staff-sessions';

export function selectCaseSummaries(db: Database) {
  return db
    .selectFrom('cases')
    .innerJoin('members', 'members.id', 'cases.authorId')
    .select([
      'cases.id',
      'cases.targetType',
      'cases.state',
      'cases.reasons',
      'cases.reportCount',
      'cases.hasPendingAppeal',
      'cases.priority',
      'cases.queuedAt',
      'cases.closedAt',
      selectDisplayName().as('authorName'),
    ]);
}

type CaseQuery = ReturnType<typeof selectCaseSummaries>;
type CaseSummaryRow = InferResult<CaseQuery>[number];

export function serializeCaseTimes<Row extends CaseSummaryRow>(row: Row) {
  return {
    ...row,
    queuedAt: row.queuedAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

/** A queue cursor is the last row's priority, a colon, and an ordinary (time, id) cursor. */
function decodeQueueCursor(cursor = '0:') {
  const [, priority, timeCursor] = /^([01]):(.*)$/.exec(cursor) ?? [];
  if (!priority) refuseInvalidCursor();
  return { priority: Number(priority), ...decodeCursor(timeCursor, 'asc') };
}

/** Underage cases first, then the longest waiting. */
async function listWaitingCases(query: CaseQuery, cursor?: string): Promise<Page<CaseSummary>> {
  const { priority, cursorTime, cursorId } = decodeQueueCursor(cursor);
  const rows = await query
    .where('cases.closedAt', 'is', null)
    .where(
      sql<SqlBool>`(cases.priority, cases.queued_at, cases.id)
        > (${priority}, ${cursorTime}, ${cursorId})`,
    )
    .orderBy('cases.priority')
    .orderBy('cases.queuedAt')
    .orderBy('cases.id')
    .limit(pageRowLimit)
    .execute();
  const { items, nextCursor } = buildPage(rows, (row) => row.queuedAt, serializeCaseTimes);
  return { items, nextCursor: nextCursor && `${items.at(-1)?.priority}:${nextCursor}` };
}

async function listNewestCases(
  query: CaseQuery,
  timeColumn: 'cases.queuedAt' | 'cases.closedAt',
  cursor?: string,
): Promise<Page<CaseSummary>> {
  const rows = await query
    .select(sql.ref<Date>(timeColumn).as('sortTime'))
    .where(timeColumn, 'is not', null)
    .where(isAfterCursor(timeColumn, 'cases.id', decodeCursor(cursor)))
    .orderBy(timeColumn, 'desc')
    .orderBy('cases.id', 'desc')
    .limit(pageRowLimit)
    .execute();
  return buildPage(rows, (row) => row.sortTime, serializeCaseTimes);
}

export function listCases(context: Context, _moderator: Moderator, input: Input<'listCases'>) {
  const { status, targetType, reason, cursor } = input;
  let query = selectCaseSummaries(context.db);
  // The enum values are literals, so that a rare value and a common one each get their own plan.
  if (targetType) query = query.where('cases.targetType', '=', sql.lit(targetType));
  if (reason) query = query.where(sql<SqlBool>`cases.reasons @> array[${sql.lit(reason)}]`);
  if (status === 'appealed') query = query.where(sql.ref<boolean>('cases.hasPendingAppeal'));
  return status === 'closed'
    ? listNewestCases(query, 'cases.closedAt', cursor)
    : listWaitingCases(query, cursor);
}

export async function listMemberCases(
  context: Context,
  moderator: Moderator,
  input: Input<'listMemberCases'>,
) {
  const query = selectCaseSummaries(context.db).where('cases.authorId', '=', input.id);
  const page = await listNewestCases(query, 'cases.queuedAt', input.cursor);
  // An empty page shows nothing, and its id may be one that the log cannot reference.
  if (page.items.length > 0) {
    await appendAuditEntry(context.db, {
      staffId: moderator.id,
      action: 'view_member',
      memberId: input.id,
      createdAt: context.clock.now(),
    });
  }
  return page;
}
