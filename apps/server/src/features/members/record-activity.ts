import { subHours } from 'date-fns';
import type { Database } from '../../db/connection';

/** Keeps the account's member eligible for picks. Writes at most once an hour. */
export async function recordActivity(db: Database, accountId: string, now: Date): Promise<void> {
  await db
    .updateTable('members')
    .set({ lastActiveAt: now })
    .where('authUid', '=', accountId)
    .where('lastActiveAt', '<', subHours(now, 1))
    .execute();
}
