import type { AuditEntry, Input } from '@penpal/contract';
import { sql, type Insertable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { pageRowLimit } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { buildPageById } from './build-page-by-id';
import type { Moderator } from './staff-sessions';

export async function appendAuditEntry(
  db: Database,
  entry: Insertable<Tables['auditLog']>,
): Promise<void> {
  await db.insertInto('auditLog').values(entry).execute();
}

/** Entries of the audit log, newest first. */
export function selectAuditEntries(db: Database) {
  const entry = sql<AuditEntry>`json_build_object(
    'id', audit_log.id::text,
    'staffEmail', staff.email,
    'action', audit_log.action,
    'reason', audit_log.reason,
    'caseId', audit_log.case_id,
    'memberId', audit_log.member_id,
    'createdAt', audit_log.created_at
  )`;
  return db
    .selectFrom('auditLog')
    .innerJoin('staff', 'staff.id', 'auditLog.staffId')
    .select(entry.as('entry'))
    .orderBy('auditLog.id', 'desc');
}

export async function listAuditEntries(
  context: Context,
  _moderator: Moderator,
  { scope, memberId, cursor }: Input<'listAuditEntries'>,
) {
  let query = selectAuditEntries(context.db).limit(pageRowLimit);
  // Only decisions have a reason.
  if (scope === 'decisions') query = query.where('auditLog.reason', 'is not', null);
  if (memberId) query = query.where('auditLog.memberId', '=', memberId);
  if (cursor) query = query.where('auditLog.id', '<', cursor);
  const rows = await query.execute();
  return buildPageById(rows.map((row) => row.entry));
}
