import { Refusal } from '@penpal/contract';
import { addHours } from 'date-fns';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';

const retryBlockHours = 24;

export async function recordAgeRefusal(db: Database, identityHashes: string[], now: Date) {
  const expiresAt = addHours(now, retryBlockHours);
  for (const identityHash of identityHashes) {
    await db
      .insertInto('ageRefusals')
      .values({ identityHash, expiresAt })
      .onConflict((conflict) => conflict.column('identityHash').doUpdateSet({ expiresAt }))
      .execute();
  }
}

export async function assertNoAgeRefusal(context: Context, identityHashes: string[]) {
  const ageRefusal = await context.db
    .selectFrom('ageRefusals')
    .select('identityHash')
    .where('identityHash', 'in', identityHashes)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirst();
  if (ageRefusal) throw new Refusal('underage');
}
