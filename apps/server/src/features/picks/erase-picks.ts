import type { Database } from '../../db/connection';

export async function erasePicks(transaction: Database, memberId: string): Promise<void> {
  await transaction.deleteFrom('dailyPicks').where('memberId', '=', memberId).execute();
}
