import type { Database } from '../../db/connection';
import { updateCase, type CaseRow } from './cases';
import { addAutomaticRestrictions, listActiveRestrictions } from './restrictions';

async function setReportsState(
  transaction: Database,
  caseId: string,
  state: 'open' | 'actioned' | 'dismissed',
) {
  await transaction.updateTable('reports').set({ state }).where('caseId', '=', caseId).execute();
}

/** A case is `actioned` while any of its restrictions is in force. A second appeal keeps it queued. */
export async function closeCase(
  transaction: Database,
  caseId: string,
  now: Date,
): Promise<CaseRow> {
  const restrictions = await listActiveRestrictions(transaction, caseId);
  if (restrictions.some((restriction) => restriction.appealState === 'pending')) {
    return updateCase(transaction, caseId, {});
  }
  const state = restrictions.length > 0 ? 'actioned' : 'dismissed';
  await setReportsState(transaction, caseId, state);
  // Hiding content for another reason does not uphold a report about its author's age.
  if (!restrictions.some(({ kind }) => kind === 'suspended')) {
    await transaction
      .updateTable('reports')
      .set({ state: 'dismissed' })
      .where('caseId', '=', caseId)
      .where('reason', '=', 'underage')
      .execute();
  }
  return updateCase(transaction, caseId, { state, closedAt: now, hasPendingAppeal: false });
}

export async function reopenCase(
  transaction: Database,
  caseId: string,
  now: Date,
): Promise<CaseRow> {
  await setReportsState(transaction, caseId, 'open');
  const caseRow = await updateCase(transaction, caseId, { state: 'open', closedAt: null });
  await addAutomaticRestrictions(transaction, caseRow, now);
  return caseRow;
}
