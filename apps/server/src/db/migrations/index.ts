import { accountsMigration } from './001-accounts';
import { membersMigration } from './002-members';
import { lettersMigration } from './003-letters';
import { safetyMigration } from './004-safety';

/** Applied in name order. A released migration never changes: add a new one. */
export const migrationSqlByName = {
  '001-accounts': accountsMigration,
  '002-members': membersMigration,
  '003-letters': lettersMigration,
  '004-safety': safetyMigration,
};
