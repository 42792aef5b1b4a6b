import { sql } from 'kysely';
import type { Context } from '../../context';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { getLocalDay } from '../members/local-day';
import { selectProfile } from '../members/member-summary';
import { describeRequester } from '../members/request-filter';
import type { Viewer } from '../members/viewer';
import { selectCandidates, type PickCriteria } from './candidates';
import { drawPicksIfMissing } from './draw-picks';

// One row for each stored pick. `profile` is null for a member who is no longer a candidate.
const queryStoredPicks = prepareQuery((db, criteria: QueryParameters<PickCriteria>) => {
  const profile = selectCandidates(db, criteria)
    .select(selectProfile(criteria.viewerId).as('profile'))
    .where('members.id', '=', sql.ref<string>('pick.id'));
  return db
    .selectFrom('dailyPicks')
    .innerJoin('members as viewer', 'viewer.id', 'dailyPicks.memberId')
    .crossJoin(sql`unnest(picked_member_ids) with ordinality`.as<'pick'>(sql`pick(id, rank)`))
    .select([profile.as('profile'), 'viewer.lifestyleTags as viewerLifestyleTags'])
    .where('dailyPicks.memberId', '=', criteria.viewerId)
    .where('dailyPicks.date', '=', criteria.date)
    .orderBy(sql`pick.rank`);
});

function intersectLists(first: string[], second: string[]): string[] {
  return first.filter((item) => second.includes(item));
}

export async function listPicks(context: Context, viewer: Viewer) {
  const now = context.clock.now();
  const { date, endsAt } = getLocalDay(viewer, now);
  const criteria = { ...describeRequester(viewer, now), viewerInterests: viewer.interests, date };

  await drawPicksIfMissing(context.db, criteria);
  const rows = await queryStoredPicks(context.db, criteria);

  const items = rows.flatMap(({ profile, viewerLifestyleTags }) => {
    if (!profile) return [];
    return {
      ...profile,
      sharedInterests: intersectLists(profile.interests, viewer.interests),
      sharedLanguages: intersectLists(profile.languages, viewer.languages),
      sharedLifestyleTags: intersectLists(profile.lifestyleTags, viewerLifestyleTags),
    };
  });
  return {
    date,
    refreshesAt: endsAt.toISOString(),
    storedCount: rows.length,
    items: items.filter((item) => item.sharedInterests.length > 0),
  };
}
