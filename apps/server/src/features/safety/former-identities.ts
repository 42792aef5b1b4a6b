// Deleting an account and signing up again ends neither a suspension nor a review, and does not
// make a reporter a new person.
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import type { SqlValue } from '../../db/prepare-query';
import { listIdentityHashes } from '../accounts/identities';
import { lockMembers } from '../members/lock-members';
import { updateCase } from './cases';

interface AccountMember {
  accountId: string;
  memberId: string;
}

function selectInheritedRestrictions(db: Database, memberId: SqlValue<string>) {
  return db
    .selectFrom('restrictions')
    .where('restrictions.memberId', '=', memberId)
    .where('restrictions.kind', 'in', ['suspended', 'underage_review'])
    .where('restrictions.liftedAt', 'is', null);
}

/** The cases that restrict the member's whole account, or that still may end in a suspension. */
function selectUnresolvedCaseIds(db: Database, memberId: SqlValue<string>) {
  const openCaseIds = db
    .selectFrom('cases')
    .select('cases.id as caseId')
    .where('cases.authorId', '=', memberId)
    .where('cases.state', '=', 'open');
  return selectInheritedRestrictions(db, memberId).select('restrictions.caseId').union(openCaseIds);
}

/** The member's reports that count towards an auto-hide, or against their own underage reports. */
function selectCountedReportIds(db: Database, memberId: SqlValue<string>) {
  return db
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'reports.caseId')
    .select('reports.id')
    .where('reports.reporterId', '=', memberId)
    .where((eb) =>
      eb.or([
        eb('reports.state', '=', 'open'),
        eb.and({
          'reports.state': 'dismissed',
          'reports.reason': 'underage',
          'cases.isEvidenceErased': false,
        }),
      ]),
    );
}

function hasStateToInherit(db: Database, memberId: SqlValue<string>) {
  return sql<boolean>`(exists ${selectUnresolvedCaseIds(db, memberId)}
    or exists ${selectCountedReportIds(db, memberId)})`;
}

/** At deletion: keeps the account's identity hashes, only if a new account has something to inherit. */
export async function storeFormerIdentities(
  context: Context,
  transaction: Database,
  { accountId, memberId }: AccountMember,
): Promise<void> {
  const { isNeeded } = await transaction
    .selectNoFrom(hasStateToInherit(transaction, memberId).as('isNeeded'))
    .executeTakeFirstOrThrow();
  if (!isNeeded) return;
  for (const identityHash of await listIdentityHashes(context, transaction, accountId)) {
    await transaction.insertInto('formerIdentities').values({ identityHash, memberId }).execute();
  }
}

async function transferUnresolvedCases(transaction: Database, formerId: string, memberId: string) {
  for (const { caseId } of await selectUnresolvedCaseIds(transaction, formerId).execute()) {
    await updateCase(transaction, caseId, {
      authorId: memberId,
      formerAuthorIds: sql`former_author_ids || author_id`,
    });
  }
  // Copied, not moved: the former member's rows keep the scam warning on their old threads.
  const restrictions = await selectInheritedRestrictions(transaction, formerId)
    .select(['kind', 'caseId', 'reason', 'isScam', 'appealState', 'createdAt'])
    .execute();
  for (const restriction of restrictions) {
    await transaction
      .insertInto('restrictions')
      .values({ ...restriction, memberId })
      .execute();
  }
}

/** At profile creation: gives the new member the unresolved cases and reports of the same identity. */
export async function inheritRestrictions(
  context: Context,
  transaction: Database,
  { accountId, memberId }: AccountMember,
): Promise<void> {
  const identityHashes = await listIdentityHashes(context, transaction, accountId);
  // The latest former member is enough: it inherited from the ones before it.
  const formerMember = await transaction
    .selectFrom('formerIdentities')
    .innerJoin('members', 'members.id', 'formerIdentities.memberId')
    .select('members.id')
    .where('formerIdentities.identityHash', 'in', identityHashes)
    .orderBy('members.serialNumber', 'desc')
    .executeTakeFirst();
  if (!formerMember) return;

  await lockMembers(transaction, [formerMember.id]);
  await transferUnresolvedCases(transaction, formerMember.id, memberId);
  await transaction
    .updateTable('reports')
    .set({ reporterId: memberId })
    .where('id', 'in', selectCountedReportIds(transaction, formerMember.id))
    .execute();
}

export async function deleteResolvedIdentities(db: Database): Promise<void> {
  await db
    .deleteFrom('formerIdentities')
    .where((eb) => eb.not(hasStateToInherit(db, eb.ref('formerIdentities.memberId'))))
    .execute();
}
