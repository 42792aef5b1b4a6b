import type { Output } from '@penpal/contract';
import type { Context } from '../../context';
import type { Viewer } from '../members/viewer';
import { selectMemberTransactions } from './store-transactions';

export async function getSubscription(
  context: Context,
  viewer: Viewer,
): Promise<Output<'getSubscription'>> {
  const latestPeriod = await selectMemberTransactions(context.db, viewer.id)
    .select(['willRenew', 'graceEndsAt'])
    .where('isRevoked', '=', false)
    .orderBy('purchasedAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  if (!latestPeriod || latestPeriod.willRenew === null) return { renewalStatus: 'unknown' };
  if (!latestPeriod.willRenew) return { renewalStatus: 'off' };
  return { renewalStatus: latestPeriod.graceEndsAt ? 'payment_failed' : 'on' };
}
