import { sql } from 'kysely';
import type { Database } from './connection';

/** Holds an advisory lock on `name` until the transaction ends. For things that have no row yet. */
export async function lockName(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
