import { noticeKinds, Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { lockMembers } from '../members/lock-members';
import { closeCase, reopenCase } from '../safety/case-transitions';
import { liftRestrictions } from '../safety/restrictions';
import { appendAuditEntry } from '../staff/audit-log';
import type { Moderator } from '../staff/staff-sessions';
import { listAllowedActions, selectDecisionState } from './allowed-actions';
import { applyDecision } from './apply-decision';

function readCase(db: Database, caseId: string) {
  return db
    .selectFrom('cases')
    .selectAll()
    .select(selectDecisionState())
    .where('id', '=', caseId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** Applies one decision, unless the case has changed since the moderator read it. */
export function decideCase(
  context: Context,
  moderator: Pick<Moderator, 'id'>,
  input: Input<'decideCase'>,
) {
  const { id: caseId, decision } = input;
  return context.db.transaction().execute(async (transaction) => {
    const { authorId } = await readCase(transaction, caseId);
    await lockMembers(transaction, [authorId]);
    const caseRow = await readCase(transaction, caseId);
    const isAllowed = listAllowedActions(caseRow).includes(decision.action);
    if (caseRow.version !== input.version || !isAllowed) throw new Refusal('case_changed');

    // Any decision ends the underage pause, and only a suspension takes its place.
    const leavesMinorActive =
      decision.reason === 'underage' &&
      decision.action !== 'suspend' &&
      !caseRow.activeKinds.includes('suspended');
    if (leavesMinorActive) {
      throw new Refusal('invalid_input', {
        fieldErrors: { reason: 'A member who is under 18 must be suspended first.' },
      });
    }

    const now = context.clock.now();
    // An open case has only automatic restrictions, and those last until it is reviewed.
    if (caseRow.state === 'open') await liftRestrictions(transaction, caseRow, noticeKinds, now);
    await applyDecision(transaction, caseRow, decision, now);
    const { state } =
      decision.action === 'reopen'
        ? await reopenCase(transaction, caseId, now)
        : await closeCase(transaction, caseId, now);
    await appendAuditEntry(transaction, {
      ...decision,
      staffId: moderator.id,
      caseId,
      memberId: authorId,
      createdAt: now,
    });
    return { state };
  });
}
