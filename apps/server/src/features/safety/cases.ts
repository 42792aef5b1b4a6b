// Every change to a case runs under `lockMembers` on the case's author.
import type { ReportTargetType } from '@penpal/contract';
import { sql, type Selectable, type UpdateObject } from 'kysely';
import type { Database } from '../../db/connection';
import type { Tables } from '../../db/tables';

export type CaseRow = Selectable<Tables['cases']>;

export interface Target {
  targetType: ReportTargetType;
  targetId: string;
}

export function findOpenCase(db: Database, target: Target): Promise<CaseRow | undefined> {
  return db
    .selectFrom('cases')
    .selectAll()
    .where('targetId', '=', target.targetId)
    .where('targetType', '=', target.targetType)
    .where('state', '=', 'open')
    .executeTakeFirst();
}

export async function findOrCreateOpenCase(
  transaction: Database,
  { targetType, targetId }: Target,
  authorId: string,
  now: Date,
): Promise<CaseRow> {
  const openCase = await findOpenCase(transaction, { targetType, targetId });
  if (openCase) return openCase;
  return transaction
    .insertInto('cases')
    .values({ targetType, targetId, authorId, queuedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Applies `changes` and increments the version, which refuses decisions on an older read. */
export function updateCase(
  transaction: Database,
  caseId: string,
  changes: UpdateObject<Tables, 'cases'>,
): Promise<CaseRow> {
  return transaction
    .updateTable('cases')
    .set({ ...changes, version: sql`version + 1` })
    .where('id', '=', caseId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
