import type { Decision, ReportReason } from '@penpal/contract';
import type { Database } from '../../db/connection';
import { removePhoto, storePhoto } from '../members/photos';
import { updateCase, type CaseRow } from '../safety/cases';
import { readProfileSnapshot, storeEvidence } from '../safety/evidence';
import { rejectAppeals } from '../safety/notices';
import { addRestriction, hiddenKindByTargetType, liftRestrictions } from '../safety/restrictions';
import { listRestorableKinds, type DecisionState } from './allowed-actions';

/** The removed photo becomes evidence, which is where `restorePhoto` finds it. */
async function removeAuthorPhoto(
  transaction: Database,
  caseRow: CaseRow,
  reason: ReportReason,
  now: Date,
) {
  const snapshot = await readProfileSnapshot(transaction, caseRow.authorId);
  const evidenceId = await storeEvidence(transaction, caseRow.id, snapshot, now);
  await updateCase(transaction, caseRow.id, { isEvidenceErased: false });
  await addRestriction(transaction, caseRow, { kind: 'photo_removed', reason, evidenceId }, now);
  await removePhoto(transaction, caseRow.authorId);
}

/** Does nothing if the member has since left or uploaded another photo. */
async function restorePhoto(transaction: Database, caseId: string): Promise<void> {
  const photo = await transaction
    .selectFrom('restrictions')
    .innerJoin('evidence', 'evidence.id', 'restrictions.evidenceId')
    .innerJoin('members', 'members.id', 'restrictions.memberId')
    .select(['restrictions.memberId', 'evidence.jpeg'])
    .where('restrictions.caseId', '=', caseId)
    .where('restrictions.liftedAt', 'is', null)
    .where('members.photoId', 'is', null)
    .where('members.deletedAt', 'is', null)
    .orderBy('restrictions.createdAt', 'desc')
    .executeTakeFirst();
  if (photo?.jpeg) await storePhoto(transaction, photo.memberId, photo.jpeg);
}

/** Changes the case's restrictions. The caller holds `lockMembers` on the author. */
export async function applyDecision(
  transaction: Database,
  caseRow: CaseRow & DecisionState,
  { action, reason }: Decision,
  now: Date,
): Promise<void> {
  const hiddenKind = hiddenKindByTargetType[caseRow.targetType];
  switch (action) {
    case 'hide':
      return addRestriction(transaction, caseRow, { kind: hiddenKind, reason }, now);
    case 'suspend':
      return addRestriction(transaction, caseRow, { kind: 'suspended', reason }, now);
    case 'remove_photo':
      return removeAuthorPhoto(transaction, caseRow, reason, now);
    case 'restore': {
      const kinds = listRestorableKinds(caseRow);
      if (kinds.includes('photo_removed')) await restorePhoto(transaction, caseRow.id);
      return liftRestrictions(transaction, caseRow, kinds, now);
    }
    case 'unsuspend':
      return liftRestrictions(transaction, caseRow, ['suspended'], now);
    case 'reject_appeal':
      return rejectAppeals(transaction, caseRow.id);
    case 'dismiss':
    case 'reopen':
      return;
  }
}
