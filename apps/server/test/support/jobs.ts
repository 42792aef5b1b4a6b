import { runOnce } from 'graphile-worker';
import { createRunnerOptions } from '../../src/worker/worker';
import type { TestServer } from './test-server';

/** Moves the run time of the jobs that `jobIds` lists or that were attempted, or else of all jobs. */
async function shiftJobs(server: TestServer, offsetMs: number, jobIds: string[] | null = null) {
  const { rows } = await server.context.pool.query<{ id: string }>(
    `select id, graphile_worker.reschedule_jobs(array[id], run_at + $1 * interval '1 millisecond')
     from graphile_worker.jobs where $2::bigint[] is null or id = any($2) or attempts > 0`,
    [offsetMs, jobIds],
  );
  return rows.map((row) => row.id);
}

/**
 * Runs the jobs that are due by the test clock, once each. A failed job is due again within a
 * minute. graphile-worker reads PostgreSQL's clock, so run times are shifted onto it meanwhile.
 */
export async function runDueJobs(server: TestServer) {
  const offsetMs = Date.now() - server.clock.now().getTime();
  const jobIds = await shiftJobs(server, offsetMs);
  await runOnce(createRunnerOptions(server.context));
  // A job that another job has just enqueued is on the test clock already.
  await shiftJobs(server, -offsetMs, jobIds);
}

export async function listJobs(server: TestServer) {
  const { rows } = await server.context.pool.query(
    'select task_identifier as name, attempts as "attemptCount" from graphile_worker.jobs order by id',
  );
  return rows;
}
