import type { Database } from '../../db/connection';

export async function eraseScreening(transaction: Database, memberId: string): Promise<void> {
  await transaction.deleteFrom('moderationResults').where('memberId', '=', memberId).execute();
}
