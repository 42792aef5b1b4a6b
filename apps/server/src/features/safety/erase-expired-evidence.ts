import { subHours } from 'date-fns';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { deleteResolvedIdentities } from './former-identities';

const evidenceRetentionHours = 90 * 24;

/** Hourly: erases the copies, notes and appeals of cases that closed 90 days ago. */
export async function eraseExpiredEvidence(context: Context): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    const expiredCases = await transaction
      .updateTable('cases')
      .set({ isEvidenceErased: true })
      .where(sql<SqlBool>`not is_evidence_erased`)
      .where('closedAt', '<=', subHours(context.clock.now(), evidenceRetentionHours))
      .returning('id')
      .execute();
    const isOfExpiredCase = sql<SqlBool>`case_id = any(${expiredCases.map(({ id }) => id)}::uuid[])`;

    await transaction.deleteFrom('evidence').where(isOfExpiredCase).execute();
    await transaction.updateTable('reports').set({ note: '' }).where(isOfExpiredCase).execute();
    await transaction
      .updateTable('restrictions')
      .set({ appealText: null })
      .where(isOfExpiredCase)
      .execute();
  });
  await deleteResolvedIdentities(context.db);
}
