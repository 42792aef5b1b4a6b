import { sql } from 'kysely';
import type { Database } from '../db/connection';
import type { JobName, JobPayloads } from './job-payloads';

interface JobOptions {
  runAt: Date;
  /** An attempt that a killed server started counts too. */
  maxAttempts?: number;
}

/** The job exists only if `transaction` commits. It is retried when its task rejects. */
export async function enqueueJob<Name extends JobName>(
  transaction: Database,
  name: Name,
  payload: JobPayloads[Name],
  { runAt, maxAttempts = 3 }: JobOptions,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, run_at => ${runAt}, max_attempts => ${maxAttempts}
    )`.execute(transaction);
}
