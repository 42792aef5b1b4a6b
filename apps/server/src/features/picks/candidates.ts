import { limits } from '@penpal/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';
import type { QueryParameters } from '../../db/prepare-query';
import { isTakingRequests, selectWaitEnd, type Requester } from '../members/request-filter';
import { isOpenConnectionBetween, selectVisibleMembers } from '../members/visibility';

export interface PickCriteria extends Requester {
  viewerInterests: string[];
  /** The viewer's local date. */
  date: string;
}

export function isRecentlyActive({ now }: QueryParameters<PickCriteria>) {
  const inactivityHours = sql.lit(limits.pickInactivityDays * 24);
  return sql<SqlBool>`members.last_active_at
    >= ${now}::timestamptz - make_interval(hours => ${inactivityHours})`;
}

/** The members who may be shown as picks, whatever their interests. */
export function selectCandidates(db: Database, criteria: QueryParameters<PickCriteria>) {
  const { viewerId } = criteria;
  const isConnected = isOpenConnectionBetween(viewerId, sql.ref('members.id'));
  return selectVisibleMembers(db, viewerId)
    .where('members.id', '<>', viewerId)
    .where(isRecentlyActive(criteria))
    .where(sql<SqlBool>`not exists (select from connections where ${isConnected})`)
    .where(selectWaitEnd(criteria), 'is', null)
    .where(isTakingRequests(criteria));
}
