import { calculateAge, getAgeBand, type AgeBand } from '@penpal/contract';
import { sql } from 'kysely';
import type { QueryParameters } from '../../db/prepare-query';
import { getDateInZone } from './local-day';
import type { Viewer } from './viewer';
import { hasNoRestriction, hasVisibleLetter } from './visibility';

/** What a recipient's letterbox settings are compared with. */
export interface Requester {
  viewerId: string;
  viewerLanguages: string[];
  viewerAgeBand: AgeBand;
  now: Date;
}

export function describeRequester(viewer: Viewer, now: Date): Requester {
  const age = calculateAge(viewer.birthDate, getDateInZone(now, viewer.timeZone));
  return {
    viewerId: viewer.id,
    viewerLanguages: viewer.languages,
    viewerAgeBand: getAgeBand(age),
    now,
  };
}

/** Whether the letterbox settings in the query's `members` row admit a request. */
export function isTakingRequests(requester: QueryParameters<Requester>) {
  // A hidden request does not count towards the cap: its recipient cannot answer it.
  const pendingRequestCount = sql`(
    select count(*) from connections
    where connections.recipient_id = members.id and connections.state = 'pending'
      and ${hasNoRestriction(sql.ref('connections.requesterId'), ['hidden'])}
      and ${hasVisibleLetter(sql.ref('connections.id'))}
  )`;
  return sql<boolean>`(
    not members.is_requests_paused
    and (members.away_ends_at is null or members.away_ends_at <= ${requester.now})
    and (not members.requires_shared_language or members.languages = '{}'
      or members.languages && ${requester.viewerLanguages})
    and (members.accepted_age_bands = '{}'
      or ${requester.viewerAgeBand} = any(members.accepted_age_bands))
    and (members.request_cap is null or ${pendingRequestCount} < members.request_cap)
  )`;
}

/** When the requester may next write to the query's `members` row, or null without a wait. */
export function selectWaitEnd({ viewerId, now }: QueryParameters<{ viewerId: string; now: Date }>) {
  return sql<Date | null>`(
    select request_waits.ends_at from request_waits
    where request_waits.requester_id = ${viewerId} and request_waits.recipient_id = members.id
      and request_waits.ends_at > ${now}
  )`;
}
