import { randomUUID } from 'node:crypto';
import { addHours, subSeconds } from 'date-fns';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { runCleanUps } from '../../src/worker/clean-ups';
import { enqueueJob } from '../../src/jobs/enqueue-job';
import { startWorker, unlockAbandonedJobs } from '../../src/worker/worker';
import { listJobs, runDueJobs } from '../support/jobs';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const { pool } = server.context;

beforeEach(async () => {
  await pool.query('delete from graphile_worker._private_jobs');
});

/** A job that succeeds, because there is no such letter to push. */
function enqueueTestJob(db = server.db, runAt = server.clock.now()) {
  return enqueueJob(db, 'fanOutLetterPush', { letterId: randomUUID() }, { runAt });
}

/** Leaves a job as a worker does that is in the middle of it. */
async function enqueueLockedJob({ lockAgeSeconds, attemptCount }) {
  await enqueueTestJob();
  await pool.query(
    `update graphile_worker._private_jobs set locked_by = 'other', locked_at = $1, attempts = $2`,
    [subSeconds(server.clock.now(), lockAgeSeconds), attemptCount],
  );
}

test('a job is discarded when its transaction rolls back', async () => {
  const transaction = await server.db.startTransaction().execute();
  await enqueueTestJob(transaction);
  await transaction.rollback().execute();

  expect(await listJobs(server)).toEqual([]);
});

test('a job waits until runAt', async () => {
  await enqueueTestJob(server.db, addHours(server.clock.now(), 1));

  await runDueJobs(server);
  expect(await listJobs(server)).toMatchObject([{ attemptCount: 0 }]);

  server.clock.advance({ minutes: 61 });
  await runDueJobs(server);
  expect(await listJobs(server)).toEqual([]);
});

test.each([
  ['an abandoned job is taken over', { lockAgeSeconds: 61, attemptCount: 1 }, []],
  [
    'a job in progress is left alone',
    { lockAgeSeconds: 30, attemptCount: 1 },
    [{ attemptCount: 1 }],
  ],
  [
    'an abandoned third attempt is the last',
    { lockAgeSeconds: 61, attemptCount: 3 },
    [{ attemptCount: 3 }],
  ],
])('%s', async (_title, job, expectedJobs) => {
  await enqueueLockedJob(job);

  await unlockAbandonedJobs(server.context);
  await runDueJobs(server);

  expect(await listJobs(server)).toMatchObject(expectedJobs);
});

test('a job with no attempts left is deleted after a week', async () => {
  await enqueueLockedJob({ lockAgeSeconds: 61, attemptCount: 3 });
  await unlockAbandonedJobs(server.context);
  server.clock.advance({ days: 8 });

  await runCleanUps(server.context);

  expect(await listJobs(server)).toEqual([]);
});

test('a worker runs jobs after its database connections were terminated', async () => {
  server.clock.set(new Date());
  onTestFinished(await startWorker(server.context));

  await server.db.connection().execute(async (connection) => {
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(connection);
    await enqueueTestJob(connection);
  });

  await expect.poll(() => listJobs(server), { timeout: 30_000 }).toEqual([]);
});

test("a worker carries on after it failed to record a job's result", async () => {
  server.clock.set(new Date());
  await pool.query(`
    create sequence delete_count;
    create function fail_first_delete() returns trigger language plpgsql as $$
    begin
      if nextval('delete_count') = 1 then raise exception 'simulated failure'; end if;
      return null;
    end $$;
    create trigger fail_first_delete before delete on graphile_worker._private_jobs
      execute function fail_first_delete()`);
  for (let index = 0; index < 200; index++) await enqueueTestJob();

  onTestFinished(await startWorker(server.context));

  const countUnstartedJobs = async () =>
    (await listJobs(server)).filter((job) => job.attemptCount === 0).length;
  await expect.poll(countUnstartedJobs, { timeout: 30_000, interval: 500 }).toBe(0);
});
