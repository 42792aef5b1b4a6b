import { runOnce } from 'graphile-worker';
import { createRunnerOptions } from '../../src/jobs/worker';
import type { TestServer } from './test-server';

function shiftJobs(server: TestServer, offsetMs: number) {
  return server.context.pool.query(
    `select graphile_worker.reschedule_jobs(array[id], run_at + $1 * interval '1 millisecond')
     from graphile_worker.jobs`,
    [offsetMs],
  );
}

/**
 * Runs the jobs that are due by the test clock, once each. A failed job is due again within a
 * minute. graphile-worker reads PostgreSQL's clock, so run times are shifted onto it meanwhile.
 */
export async function runDueJobs(server: TestServer) {
  const offsetMs = Date.now() - server.clock.now().getTime();
  await shiftJobs(server, offsetMs);
  await runOnce(createRunnerOptions(server.context));
  await shiftJobs(server, -offsetMs);
}

export async function listJobs(server: TestServer) {
  const { rows } = await server.context.pool.query(
    'select task_identifier as name, attempts as "attemptCount" from graphile_worker.jobs order by id',
  );
  return rows;
}
