import type { Database } from '../../db/connection';

/**
 * Releases the member's subscriptions, so that a new account can restore them. Their transactions
 * stay, linked to nobody: without them, replaying a refunded purchase would grant Premium again.
 */
export async function erasePremium(transaction: Database, memberId: string): Promise<void> {
  await transaction
    .updateTable('storeSubscriptions')
    .set({ memberId: null })
    .where('memberId', '=', memberId)
    .execute();
  await transaction.deleteFrom('entitlements').where('memberId', '=', memberId).execute();
}
