import { subDays, subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../context';

// Wrong codes count against an address for 24 hours after their attempt was created.
const signInAttemptRetentionHours = 25;
// While a used token is stored, replaying it ends the session.
const usedRefreshTokenRetentionDays = 30;
// A member's local date is never this far behind the UTC date.
const dailyRowRetentionDays = 3;
const failedJobRetentionDays = 7;

export async function deleteExpiredAccountRows({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('signInAttempts')
    .where('createdAt', '<', subHours(now, signInAttemptRetentionHours))
    .execute();
  await db.deleteFrom('ageRefusals').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  // A session's last used token stays: its device may still repeat a refresh whose answer was lost.
  await db
    .deleteFrom('refreshTokens')
    .where('usedAt', '<', subDays(now, usedRefreshTokenRetentionDays))
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('refreshTokens as later')
          .select('later.tokenHash')
          .whereRef('later.sessionId', '=', 'refreshTokens.sessionId')
          .whereRef('later.usedAt', '>', 'refreshTokens.usedAt'),
      ),
    )
    .execute();
}

export async function deleteExpiredMemberRows({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const oldestDate = subDays(now, dailyRowRetentionDays).toISOString().slice(0, 10);
  await db.deleteFrom('dailyPicks').where('date', '<', oldestDate).execute();
  await db.deleteFrom('letterQuotas').where('date', '<', oldestDate).execute();
  await db.deleteFrom('ideaQuotas').where('date', '<', oldestDate).execute();
  await db.deleteFrom('requestWaits').where('endsAt', '<=', now).execute();
}

export async function deleteExpiredRateLimits({ db, clock }: Context): Promise<void> {
  await sql`delete from rate_limits where expire < ${clock.now().getTime()}`.execute(db);
}

/** graphile-worker keeps a job that has used all its attempts. */
export async function deleteFailedJobs({ db, clock }: Context): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < ${subDays(clock.now(), failedJobRetentionDays)}
    ))`.execute(db);
}
