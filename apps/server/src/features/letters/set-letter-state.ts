import type { Database } from '../../db/connection';

export async function setLetterState(
  db: Database,
  letterId: string,
  state: 'sent' | 'hidden',
): Promise<void> {
  await db.updateTable('letters').set({ state }).where('id', '=', letterId).execute();
}
