import { Refusal, type CaseDetail, type Input } from '@penpal/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { prepareQuery, type QueryParameters, type SqlValue } from '../../db/prepare-query';
import { appendAuditEntry, selectAuditEntries } from '../staff/audit-log';
import type { Moderator } from '../staff/staff-sessions';
import { listAllowedActions, selectDecisionState } from './allowed-actions';
import { selectCaseSummaries, serializeCaseTimes } from './list-cases';
import { selectDataUrl, selectMemberHistory } from './member-history';

const maxEvidenceCount = 10;
const maxReportCount = 50;

function selectEvidence() {
  return sql<CaseDetail['evidence']>`array(
    select json_build_object(
      'id', id, 'content', content, 'createdAt', created_at,
      'photoDataUrl', ${selectDataUrl(sql.ref('evidence.jpeg'))}
    )
    from evidence where case_id = cases.id order by created_at limit ${sql.lit(maxEvidenceCount)}
  )`;
}

function selectReports(now: SqlValue<Date>) {
  return sql<CaseDetail['reports']>`array(
    select json_build_object(
      'id', reports.id, 'reason', reason, 'note', note, 'createdAt', reports.created_at,
      'reporter', ${selectMemberHistory(now)}
    )
    from reports join members on members.id = reports.reporter_id
    where case_id = cases.id
    order by reason = 'underage' desc, reports.created_at limit ${sql.lit(maxReportCount)}
  )`;
}

function selectRestrictions() {
  return sql<CaseDetail['restrictions']>`array(
    select json_build_object(
      'id', id, 'kind', kind, 'appealText', appeal_text,
      'isAutomatic', reason is null, 'isActive', lifted_at is null
    )
    from restrictions where case_id = cases.id order by created_at
  )`;
}

// Text comes only from `evidence`. No staff query reads `letters`, so unreported letters stay private.
const queryCase = prepareQuery(
  (db, { caseId, now }: QueryParameters<{ caseId: string; now: Date }>) => {
    const decisions = selectAuditEntries(db)
      .where('auditLog.caseId', '=', caseId)
      .where('auditLog.reason', 'is not', null);
    return selectCaseSummaries(db)
      .leftJoin('photos', 'photos.memberId', 'members.id')
      .select(selectDecisionState())
      .select([
        'cases.version',
        selectMemberHistory(now).as('author'),
        selectDataUrl(sql.ref('photos.jpeg')).as('currentPhotoDataUrl'),
        selectEvidence().as('evidence'),
        selectReports(now).as('reports'),
        selectRestrictions().as('restrictions'),
        sql<CaseDetail['decisions']>`array${decisions}`.as('decisions'),
      ])
      .where('cases.id', '=', caseId);
  },
);

export async function getCase(
  context: Context,
  moderator: Moderator,
  input: Input<'getCase'>,
): Promise<CaseDetail> {
  const now = context.clock.now();
  const [row] = await queryCase(context.db, { caseId: input.id, now });
  if (!row) throw new Refusal('not_found');
  await appendAuditEntry(context.db, {
    staffId: moderator.id,
    action: 'view_case',
    caseId: row.id,
    memberId: row.author.id,
    createdAt: now,
  });
  return { ...serializeCaseTimes(row), actions: listAllowedActions(row) };
}
