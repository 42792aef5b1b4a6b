import { limits, Refusal, type Quota } from '@penpal/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { getLocalDay, type DaySettings } from '../members/local-day';
import { isPremium, type Viewer } from '../members/viewer';

type Sender = DaySettings & Pick<Viewer, 'id' | 'premiumUntil'>;

export async function readQuota(db: Database, sender: Sender, now: Date): Promise<Quota> {
  const day = getLocalDay(sender, now);
  const resetsAt = day.endsAt.toISOString();
  if (isPremium(sender, now)) return { lettersLeft: null, resetsAt };

  const row = await db
    .selectFrom('letterQuotas')
    .select('count')
    .where('memberId', '=', sender.id)
    .where('date', '=', day.date)
    .executeTakeFirst();
  return { lettersLeft: Math.max(0, limits.freeLettersPerDay - (row?.count ?? 0)), resetsAt };
}

export async function assertQuotaLeft(db: Database, sender: Sender, now: Date): Promise<void> {
  const { lettersLeft, resetsAt } = await readQuota(db, sender, now);
  if (lettersLeft === 0) throw new Refusal('quota_exceeded', { retryAt: resetsAt });
}

/** Counts premium letters too, in case premium lapses later that day. */
export async function spendQuota(transaction: Database, sender: Sender, now: Date): Promise<void> {
  await transaction
    .insertInto('letterQuotas')
    .values({ memberId: sender.id, date: getLocalDay(sender, now).date, count: 1 })
    .onConflict((conflict) =>
      conflict.columns(['memberId', 'date']).doUpdateSet({ count: sql`letter_quotas.count + 1` }),
    )
    .execute();
}
