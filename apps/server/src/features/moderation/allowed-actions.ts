import type { DecisionAction, NoticeKind } from '@penpal/contract';
import { sql } from 'kysely';
import type { CaseRow } from '../safety/cases';
import { hiddenKindByTargetType } from '../safety/restrictions';

export interface DecisionState extends Pick<CaseRow, 'state' | 'targetType'> {
  /** The kinds of this case's restrictions that are in force. */
  activeKinds: NoticeKind[];
  /** Those of `activeKinds` that have an appeal pending. */
  appealedKinds: NoticeKind[];
  hasPhoto: boolean;
  canReopen: boolean;
}

/** The computed columns of a `DecisionState` for the query's `cases` row. */
export function selectDecisionState() {
  return [
    sql<NoticeKind[]>`array(
      select kind from restrictions where case_id = cases.id and lifted_at is null
    )`.as('activeKinds'),
    sql<NoticeKind[]>`array(
      select kind from restrictions
      where case_id = cases.id and lifted_at is null and appeal_state = 'pending'
    )`.as('appealedKinds'),
    sql<boolean>`exists (select from photos where member_id = cases.author_id)`.as('hasPhoto'),
    sql<boolean>`not cases.is_evidence_erased and not exists (
      select from cases as other
      where other.target_id = cases.target_id and other.target_type = cases.target_type
        and other.state = 'open'
    )`.as('canReopen'),
  ] as const;
}

/** What Restore lifts: on an appeal only what was appealed, and otherwise all hidden content. */
export function listRestorableKinds({
  state,
  targetType,
  activeKinds,
  appealedKinds,
}: DecisionState): NoticeKind[] {
  const kinds = state === 'appealed' ? appealedKinds : activeKinds;
  return kinds.filter(
    (kind) => kind === hiddenKindByTargetType[targetType] || kind === 'photo_removed',
  );
}

export function listAllowedActions(decisionState: DecisionState): DecisionAction[] {
  const { state, targetType, activeKinds, hasPhoto, canReopen } = decisionState;
  const photoActions: DecisionAction[] = hasPhoto ? ['remove_photo'] : [];
  if (state === 'open') return ['dismiss', 'hide', 'suspend', ...photoActions];

  const isHidden = activeKinds.includes(hiddenKindByTargetType[targetType]);
  const isSuspended = activeKinds.includes('suspended');
  const actions: DecisionAction[] = [];
  if (listRestorableKinds(decisionState).length > 0) actions.push('restore');
  if (isSuspended) actions.push('unsuspend');
  if (state === 'appealed') return [...actions, 'reject_appeal'];

  if (state === 'dismissed' && canReopen) actions.push('reopen');
  if (!isHidden) actions.push('hide');
  if (!isSuspended) actions.push('suspend');
  return [...actions, ...photoActions];
}
