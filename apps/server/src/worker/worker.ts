import { setTimeout as sleep } from 'node:timers/promises';
import { subSeconds } from 'date-fns';
import { Logger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type { Context } from '../context';
import { createTaskList } from './tasks';

const jobLockTimeoutSeconds = 60;
const supervisionIntervalMs = 10_000;

export function createRunnerOptions(context: Context): RunnerOptions {
  return {
    pgPool: context.pool,
    taskList: createTaskList(context),
    noHandleSignals: true,
    // graphile-worker's messages quote the error's message, which may hold an address or a token.
    logger: new Logger(() => (level: string, _message, meta) => {
      if (level !== 'error') return;
      const job = meta?.job as { task_identifier: string; attempts: number } | undefined;
      context.logger.warn(
        { err: meta?.error, task: job?.task_identifier, attempt: job?.attempts },
        job ? 'job failed' : 'job worker error',
      );
    }),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/**
 * Unlocks the jobs of each worker whose newest lock has timed out, as a killed server's has.
 * graphile-worker alone would wait four hours.
 */
export async function unlockAbandonedJobs({ db, clock }: Context): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
    group by locked_by
    having max(locked_at) < ${subSeconds(clock.now(), jobLockTimeoutSeconds)}`.execute(db);
}

async function startRunner(context: Context) {
  const runner = await run({
    ...createRunnerOptions(context),
    concurrency: 10,
    parsedCronItems: parseCronItems([
      { task: 'runCleanUps', match: '17 * * * *', options: { maxAttempts: 1 } },
    ]),
  });
  let isRunning = true;
  // The pool shuts itself down after failing to record a result. That shutdown may never finish,
  // so nothing waits for it. `stop` also ends the runner's cron.
  runner.events.once('pool:fatalError', () => {
    isRunning = false;
    runner.stop().catch(() => undefined);
  });
  runner.events.once('stop', () => (isRunning = false));
  return {
    isRunning: () => isRunning,
    stop: () => (isRunning ? runner.stop() : Promise.resolve()),
  };
}

/** Runs jobs until the returned function is called, which waits for those in progress. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const { signal } = stopController;
  let runner = await startRunner(context);

  async function superviseRunner() {
    while (await sleep(supervisionIntervalMs, true, { signal }).catch(() => false)) {
      try {
        if (!runner.isRunning()) runner = await startRunner(context);
        await unlockAbandonedJobs(context);
      } catch (error) {
        context.logger.warn({ err: error }, 'job worker error');
      }
    }
    await runner.stop();
  }

  const supervision = superviseRunner();
  return () => {
    stopController.abort();
    return supervision;
  };
}
