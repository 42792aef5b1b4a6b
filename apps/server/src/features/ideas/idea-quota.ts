import { limits, Refusal } from '@penpal/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { getLocalDay } from '../members/local-day';
import type { Viewer } from '../members/viewer';

/** One statement checks and counts, so that concurrent calls cannot pass the limit. */
export async function spendIdeaQuota(db: Database, viewer: Viewer, now: Date): Promise<void> {
  const day = getLocalDay(viewer, now);
  const updatedRow = await db
    .insertInto('ideaQuotas')
    .values({ memberId: viewer.id, date: day.date, count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'date'])
        .doUpdateSet({ count: sql`idea_quotas.count + 1` })
        .where('ideaQuotas.count', '<', limits.ideasPerDay),
    )
    .returning('count')
    .executeTakeFirst();
  if (!updatedRow) throw new Refusal('ideas_limit', { retryAt: day.endsAt.toISOString() });
}
