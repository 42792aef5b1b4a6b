import { limits, type NoticeKind, type ReportReason } from '@penpal/contract';
import type { Database } from '../../db/connection';
import { setLetterState } from '../letters/set-letter-state';
import { retirePhotoUrl } from '../members/photos';
import { setPostState } from '../square/set-post-state';
import type { CaseRow, Target } from './cases';

export const hiddenKindByTargetType = {
  user: 'hidden',
  post: 'post_hidden',
  letter: 'letter_hidden',
} as const;

interface NewRestriction {
  kind: NoticeKind;
  /** Null for an automatic restriction. */
  reason: ReportReason | null;
  evidenceId?: string;
}

/** A post or letter is hidden for as long as any case on it has a restriction that hides it. */
async function updateContentState(transaction: Database, { targetType, targetId }: Target) {
  if (targetType === 'user') return;
  const restriction = await transaction
    .selectFrom('cases')
    .innerJoin('restrictions', 'restrictions.caseId', 'cases.id')
    .select('restrictions.id')
    .where('cases.targetId', '=', targetId)
    .where('restrictions.kind', '=', hiddenKindByTargetType[targetType])
    .where('restrictions.liftedAt', 'is', null)
    .executeTakeFirst();
  if (targetType === 'post') {
    await setPostState(transaction, targetId, restriction ? 'hidden' : 'published');
  } else {
    await setLetterState(transaction, targetId, restriction ? 'hidden' : 'sent');
  }
}

export function listActiveRestrictions(db: Database, caseId: string) {
  return db
    .selectFrom('restrictions')
    .selectAll()
    .where('caseId', '=', caseId)
    .where('liftedAt', 'is', null)
    .execute();
}

/** Restricts the case's author or target, with the case as the cause. */
export async function addRestriction(
  transaction: Database,
  caseRow: CaseRow,
  restriction: NewRestriction,
  now: Date,
): Promise<void> {
  const { kind, reason } = restriction;
  const isScam = kind === 'suspended' && reason === 'scam';
  // The scam warning must also reach the threads of the author's earlier accounts.
  const memberIds = [caseRow.authorId, ...(isScam ? caseRow.formerAuthorIds : [])];
  const row = { ...restriction, caseId: caseRow.id, isScam, createdAt: now };
  await transaction
    .insertInto('restrictions')
    .values(memberIds.map((memberId) => ({ ...row, memberId })))
    .execute();
  if (kind === 'suspended' || kind === 'hidden')
    await retirePhotoUrl(transaction, caseRow.authorId);
  await updateContentState(transaction, caseRow);
}

/** Lifts this case's restrictions of the given kinds. Those of other cases stay in force. */
export async function liftRestrictions(
  transaction: Database,
  caseRow: CaseRow,
  kinds: readonly NoticeKind[],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('restrictions')
    .set({ liftedAt: now })
    .where('caseId', '=', caseRow.id)
    .where('kind', 'in', kinds)
    .where('liftedAt', 'is', null)
    .execute();
  await updateContentState(transaction, caseRow);
}

/** Adds the auto-hide and the underage pause that an open case's reports call for. */
export async function addAutomaticRestrictions(
  transaction: Database,
  caseRow: CaseRow,
  now: Date,
): Promise<void> {
  const requiredKinds: NoticeKind[] = [];
  if (caseRow.reasons.includes('underage')) requiredKinds.push('underage_review');
  if (caseRow.reportCount >= limits.autoHideReporterCount) {
    requiredKinds.push(hiddenKindByTargetType[caseRow.targetType]);
  }

  const activeRestrictions = await listActiveRestrictions(transaction, caseRow.id);
  for (const kind of requiredKinds) {
    if (activeRestrictions.some((restriction) => restriction.kind === kind)) continue;
    await addRestriction(transaction, caseRow, { kind, reason: null }, now);
  }
}
