import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';
import { migrationSqlByName } from './migrations';

/** Applies pending migrations. Kysely holds a lock, so several servers can start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(migrationSqlByName)) {
    migrations[name] = {
      async up(transaction) {
        await sql.raw(statements).execute(transaction);
      },
    };
  }
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
