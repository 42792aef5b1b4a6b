import type { Database } from '../../db/connection';

export async function eraseDesk(transaction: Database, memberId: string): Promise<void> {
  await transaction.deleteFrom('drafts').where('memberId', '=', memberId).execute();
  await transaction.deleteFrom('notes').where('memberId', '=', memberId).execute();
}
