import { limits, type MemberHistory } from '@penpal/contract';
import { sql, type Expression } from 'kysely';
import type { SqlValue } from '../../db/prepare-query';
import { selectDisplayName } from '../members/member-summary';
import { selectRestrictionKinds } from '../members/visibility';

const outcomeCounts = sql`json_build_object(
  'total', count(*),
  'actioned', count(*) filter (where state in ('actioned', 'appealed')),
  'dismissed', count(*) filter (where state = 'dismissed')
)`;

/** The record of the query's `members` row. It holds no address, birth date, letter or draft. */
export function selectMemberHistory(now: SqlValue<Date>) {
  // East of UTC, a member passes the age gate up to 14 hours before their birthday in UTC.
  return sql<MemberHistory>`json_build_object(
    'id', members.id,
    'displayName', ${selectDisplayName()},
    'isFormer', members.deleted_at is not null,
    'country', members.country,
    'age', (
      select greatest(
        ${sql.lit(limits.minimumAge)},
        extract(year from age(${now}::timestamptz at time zone 'UTC', birth_date))
      )
      from accounts where accounts.id = members.auth_uid
    ),
    'joinedAt', members.created_at,
    'restrictions', ${selectRestrictionKinds(sql.ref('members.id'))},
    'casesAgainst', (select ${outcomeCounts} from cases where author_id = members.id),
    'reportsMade', (select ${outcomeCounts} from reports where reporter_id = members.id),
    'refusedTextCount', (
      select count(*) from moderation_results where member_id = members.id and flagged
    )
  )`;
}

export function selectDataUrl(jpeg: Expression<unknown>) {
  return sql<string | null>`
    'data:image/jpeg;base64,' || replace(encode(${jpeg}, 'base64'), chr(10), '')`;
}
