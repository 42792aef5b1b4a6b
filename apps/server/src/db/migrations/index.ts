import { accountsMigration } from './001-accounts';
import { membersMigration } from './002-members';
import { lettersMigration } from './003-letters';
import { safetyMigration } from './004-safety';
import { squareMigration } from './005-square';
import { premiumMigration } from './006-premium';
import { pushMigration } from './007-push';
import { deskMigration } from './008-desk';

/** Applied in name order. A released migration never changes: add a new one. */
export const migrationSqlByName = {
  '001-accounts': accountsMigration,
  '002-members': membersMigration,
  '003-letters': lettersMigration,
  '004-safety': safetyMigration,
  '005-square': squareMigration,
  '006-premium': premiumMigration,
  '007-push': pushMigration,
  '008-desk': deskMigration,
};
