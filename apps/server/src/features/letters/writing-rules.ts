import type { RestrictionKind, WritingRefusal } from '@penpal/contract';
import { sql } from 'kysely';
import type { QueryParameters } from '../../db/prepare-query';
import { isTakingRequests, selectWaitEnd, type Requester } from '../members/request-filter';
import { isOpenConnectionBetween, selectRestrictionKinds } from '../members/visibility';

export interface OpenConnection {
  id: string;
  state: 'pending' | 'accepted';
  isRequester: boolean;
}

interface PairRestrictions {
  viewerRestrictions: RestrictionKind[];
  memberRestrictions: RestrictionKind[];
}

interface WritingState extends PairRestrictions {
  openConnection: OpenConnection | null;
  waitUntil: Date | null;
  isTakingRequests: boolean;
}

/** The columns of a `WritingState` between the viewer and the query's `members` row. */
export function selectWritingState(requester: QueryParameters<Requester>) {
  const { viewerId } = requester;
  const memberId = sql.ref<string>('members.id');
  return [
    sql<OpenConnection | null>`(
      select json_build_object('id', id, 'state', state, 'isRequester', requester_id = ${viewerId})
      from connections where ${isOpenConnectionBetween(viewerId, memberId)}
    )`.as('openConnection'),
    selectRestrictionKinds(viewerId).as('viewerRestrictions'),
    selectRestrictionKinds(memberId).as('memberRestrictions'),
    selectWaitEnd(requester).as('waitUntil'),
    isTakingRequests(requester).as('isTakingRequests'),
  ] as const;
}

/** The restriction that stops every letter between two members, replies included. */
export function findRestrictionRefusal(pair: PairRestrictions): WritingRefusal | null {
  if (pair.viewerRestrictions.includes('suspended')) return 'account_suspended';
  if (pair.viewerRestrictions.includes('underage_review')) return 'messaging_paused';
  if (pair.memberRestrictions.some((kind) => kind !== 'hidden')) return 'recipient_unavailable';
  return null;
}

/** Why the viewer cannot send a letter now, or null if they can. */
export function findWritingRefusal(state: WritingState): WritingRefusal | null {
  const restrictionRefusal = findRestrictionRefusal(state);
  if (restrictionRefusal) return restrictionRefusal;

  const { openConnection } = state;
  if (openConnection?.state === 'accepted') return null;
  if (openConnection?.isRequester) return 'request_pending';
  if (state.viewerRestrictions.includes('hidden')) return 'account_hidden';
  if (openConnection) return 'they_wrote_first';
  if (state.waitUntil) return 'request_wait';
  return state.isTakingRequests ? null : 'not_taking_letters';
}
