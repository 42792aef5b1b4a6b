import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { createDatabase, dropDatabase } from '../../../../dev/server/database';
import { connectDatabase } from '../../src/db/connection';
import { migrateDatabase } from '../../src/db/migrate';

export function createTestDatabaseName() {
  return `pen_pal_letter_test_${randomUUID().slice(0, 8)}`;
}

/** Global setup for Vitest and Playwright: migrates the database that each test server clones. */
export default async function createTemplateDatabase() {
  const name = createTestDatabaseName();
  const { db, pool } = connectDatabase(await createDatabase(name), pino());
  try {
    await migrateDatabase(db, pool);
  } finally {
    await db.destroy();
  }
  process.env.TEMPLATE_DATABASE_NAME = name;
  return () => dropDatabase(name);
}
