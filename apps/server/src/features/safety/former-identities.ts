// Deleting an account and signing up again ends neither a suspension nor a review.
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

/** At deletion: keeps the account's identity hashes, only if the member has an unresolved case. */
export async function storeFormerIdentities(
  context: Context,
  transaction: Database,
  { accountId, memberId }: AccountMember,
): Promise<void> {
  if (!(await selectUnresolvedCaseIds(transaction, memberId).executeTakeFirst())) return;
  for (const identityHash of await listIdentityHashes(context, transaction, accountId)) {
    await transaction.insertInto('formerIdentities').values({ identityHash, memberId }).execute();
  }
}

async function transferUnresolvedCases(transaction: Database, formerId: string, memberId: string) {
  for (const { caseId } of await selectUnresolvedCaseIds(transaction, formerId).execute()) {
    if (caseId) await updateCase(transaction, caseId, { authorId: memberId });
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

/** At profile creation: gives the new member the unresolved cases of the same identity. */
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
}

export async function deleteResolvedIdentities(db: Database): Promise<void> {
  await db
    .deleteFrom('formerIdentities')
    .where((eb) =>
      eb.not(eb.exists(selectUnresolvedCaseIds(db, eb.ref('formerIdentities.memberId')))),
    )
    .execute();
}
