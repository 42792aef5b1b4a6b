import type { Database } from '../../db/connection';

export async function eraseSquare(transaction: Database, memberId: string): Promise<void> {
  await transaction.deleteFrom('posts').where('authorId', '=', memberId).execute();
  await transaction.deleteFrom('postQuotas').where('memberId', '=', memberId).execute();
}
