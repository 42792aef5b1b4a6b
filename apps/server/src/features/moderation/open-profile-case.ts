import type { Input } from '@penpal/contract';
import type { Context } from '../../context';
import { lockMembers } from '../members/lock-members';
import { findOrCreateOpenCase, type Target } from '../safety/cases';
import { readProfileSnapshot, storeEvidence } from '../safety/evidence';
import { appendAuditEntry } from '../staff/audit-log';
import type { Moderator } from '../staff/staff-sessions';

/** Lets staff act on a member whom nobody reported. Every restriction needs a case as its cause. */
export function openProfileCase(
  context: Context,
  moderator: Moderator,
  input: Input<'openProfileCase'>,
) {
  const memberId = input.id;
  const target: Target = { targetType: 'user', targetId: memberId };
  return context.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [memberId]);
    const now = context.clock.now();
    const snapshot = await readProfileSnapshot(transaction, memberId);
    const { id: caseId } = await findOrCreateOpenCase(transaction, target, memberId, now);
    await storeEvidence(transaction, caseId, snapshot, now);
    await appendAuditEntry(transaction, {
      staffId: moderator.id,
      action: 'open_case',
      caseId,
      memberId,
      createdAt: now,
    });
    return { caseId };
  });
}
