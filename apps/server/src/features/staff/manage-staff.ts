import type { Database } from '../../db/connection';
import { appendAuditEntry } from './audit-log';

function selectActiveStaff(db: Database) {
  return db.selectFrom('staff').select(['id', 'email', 'createdAt']).where('removedAt', 'is', null);
}

export function listStaff(db: Database) {
  return selectActiveStaff(db).orderBy('email').execute();
}

export function findStaff(db: Database, email: string) {
  return selectActiveStaff(db).where('email', '=', email).executeTakeFirst();
}

/** Returns false if `email` is staff already. */
export function addStaff(db: Database, email: string, now: Date): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const staff = await transaction
      .insertInto('staff')
      .values({ email, createdAt: now })
      .onConflict((conflict) =>
        conflict
          .column('email')
          .doUpdateSet({ createdAt: now, removedAt: null })
          .where('staff.removedAt', 'is not', null),
      )
      .returning('id')
      .executeTakeFirst();
    if (!staff) return false;
    await appendAuditEntry(transaction, {
      staffId: staff.id,
      action: 'staff_added',
      createdAt: now,
    });
    return true;
  });
}

/** Returns false if `email` is not staff. */
export function removeStaff(db: Database, email: string, now: Date): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const staff = await transaction
      .updateTable('staff')
      .set({ removedAt: now })
      .where('email', '=', email)
      .where('removedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!staff) return false;
    await transaction.deleteFrom('staffSessions').where('staffId', '=', staff.id).execute();
    await appendAuditEntry(transaction, {
      staffId: staff.id,
      action: 'staff_removed',
      createdAt: now,
    });
    return true;
  });
}
