import type { Database } from '../../db/connection';

export async function eraseIdeas(transaction: Database, memberId: string): Promise<void> {
  await transaction.deleteFrom('aiConsents').where('memberId', '=', memberId).execute();
  await transaction.deleteFrom('ideaQuotas').where('memberId', '=', memberId).execute();
}
