import { Refusal, type Output } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import type { Viewer } from '../members/viewer';

export async function grantAiConsent(
  context: Context,
  viewer: Viewer,
): Promise<Output<'grantAiConsent'>> {
  const consentedAt = context.clock.now();
  await context.db
    .insertInto('aiConsents')
    .values({ memberId: viewer.id, consentedAt })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ consentedAt }))
    .execute();
  return { aiConsentAt: consentedAt.toISOString() };
}

export async function withdrawAiConsent(
  context: Context,
  viewer: Viewer,
): Promise<Output<'withdrawAiConsent'>> {
  await context.db.deleteFrom('aiConsents').where('memberId', '=', viewer.id).execute();
  return { aiConsentAt: null };
}

export async function assertAiConsent(db: Database, viewer: Viewer): Promise<void> {
  await db
    .selectFrom('aiConsents')
    .select('consentedAt')
    .where('memberId', '=', viewer.id)
    .executeTakeFirstOrThrow(() => new Refusal('consent_required'));
}
