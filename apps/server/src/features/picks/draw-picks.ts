import { limits } from '@penpal/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { isRecentlyActive, selectCandidates, type PickCriteria } from './candidates';

type Criteria = QueryParameters<PickCriteria>;

const pickCount = sql.lit(limits.picksPerDay);
const maxSerialNumber = sql`(select max(serial_number) from members)`;
// Balances the cost of a failed sample against the cost of reading the tier that it failed on.
const maxSampleSize = sql`(4 * sqrt(${maxSerialNumber}))::integer`;
const maxInterestCountToSample = 2;

/** Takes the first candidates from `shuffledIds`, so that exclusions run on few rows. */
function takeCandidates(db: Database, criteria: Criteria, shuffledIds: Expression<unknown>) {
  const candidate = selectCandidates(db, criteria)
    .select('members.id')
    .where('members.id', '=', sql.ref<string>('shuffled.id'))
    .limit(sql.lit(1));
  return sql`
    select candidate.id from (${shuffledIds}) as shuffled, lateral ${candidate} as candidate
    limit ${pickCount}`;
}

/** Reads tier after tier from the most shared interests down, and stops when the list is full. */
function drawByTier(db: Database, criteria: Criteria) {
  const interests = sql`${criteria.viewerInterests}::text[]`;
  const selectSubsetHashes = (subsetSize: Expression<unknown>) => sql`array(
    select hash from unnest(hash_interest_subsets(${interests})) with ordinality as subset(hash, mask)
    where bit_count(mask::bit(8)) = ${subsetSize}
  )`;
  // Hashes can collide, so the count decides; the hashes only narrow the search.
  const shuffledTier = sql`
    select shuffled_tier.id from (
      select members.id, members.interests from members
      where members.interest_subset_hashes && ${selectSubsetHashes(sql`shared_count`)}
        and ${isRecentlyActive(criteria)}
      order by random() offset 0
    ) as shuffled_tier
    where shared_count = (
      select count(*) from unnest(shuffled_tier.interests) as interest
      where interest = any(${interests})
    )`;
  return sql`array(
    select pick.id
    from generate_series(cardinality(${interests}), 1, -1) as shared_count,
      lateral (${takeCandidates(db, criteria, shuffledTier)}) as pick
    limit ${pickCount}
  )`;
}

/**
 * A viewer with few interests has a top tier too large to read. Rejection sampling draws from it
 * uniformly. Null when the sample holds too few or repeats a member, as happens in a small tier.
 */
function drawBySampling(db: Database, criteria: Criteria) {
  const interests = sql`${criteria.viewerInterests}::text[]`;
  const shuffledSample = sql`
    select members.id from (
      select 1 + floor(random() * ${maxSerialNumber})::integer as serial_number
      from generate_series(1, ${maxSampleSize})
    ) as sample, lateral (
      select members.id, members.interests from members
      where members.serial_number = sample.serial_number and ${isRecentlyActive(criteria)} limit 1
    ) as members
    where members.interests @> ${interests}`;
  return sql`(
    select array_agg(pick.id) from (${takeCandidates(db, criteria, shuffledSample)}) as pick
    where cardinality(${interests}) <= ${sql.lit(maxInterestCountToSample)}
    having count(distinct pick.id) = ${pickCount}
  )`;
}

/** Stores the day's picks, unless they are stored already or there is nobody to pick. */
export const drawPicksIfMissing = prepareQuery((db, criteria: Criteria) => {
  const { viewerId, date } = criteria;
  const drawnPicks = db
    .selectNoFrom(
      sql`coalesce(${drawBySampling(db, criteria)}, ${drawByTier(db, criteria)})`.as('memberIds'),
    )
    .where(
      sql<SqlBool>`not exists (select from daily_picks where member_id = ${viewerId} and date = ${date})`,
    );
  return db
    .with(
      (cte) => cte('drawnPicks').materialized(),
      () => drawnPicks,
    )
    .insertInto('dailyPicks')
    .columns(['memberId', 'date', 'pickedMemberIds'])
    .expression(
      sql`select ${viewerId}::uuid, ${date}::date, member_ids from drawn_picks where member_ids <> '{}'`,
    )
    .onConflict((conflict) => conflict.doNothing());
});
