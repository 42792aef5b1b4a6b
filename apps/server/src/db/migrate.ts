import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from './connection';
import { migrationSqlByName } from './migrations';

async function migrateTables(db: Database): Promise<void> {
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

/** Applies pending migrations under a lock, so that several servers can start together. */
export async function migrateDatabase(db: Database, pool: Pool): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ pgPool: pool });
    await migrateTables(db);
  } finally {
    // Closing the connection releases its lock.
    lockClient.release(true);
  }
}
