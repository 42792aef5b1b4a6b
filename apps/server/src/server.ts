import type { Logger } from 'pino';
import type { Clock, Config, Context } from './context';
import { connectDatabase, type PoolOptions } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { createApp, type AppOptions } from './http/app';
import { startWorker } from './worker/worker';
import { createRedactingLogger } from './logging';
import type { Services } from './services';

export interface ServerOptions extends AppOptions, PoolOptions {
  databaseUrl: string;
  config: Config;
  services: Services;
  clock: Clock;
  logger: Logger;
  /** Whether this server also runs background jobs. */
  hasWorker?: boolean;
}

/** Connects to the database and migrates it. The entry point then calls `app.listen`. */
export async function createServer(options: ServerOptions) {
  const { databaseUrl, config, services, clock } = options;
  const logger = createRedactingLogger(options.logger);

  // Migrations and jobs have their own pool, which has no statement timeout.
  const backgroundDatabase = connectDatabase(databaseUrl, logger, { poolSize: 4 });
  await migrateDatabase(backgroundDatabase.db, backgroundDatabase.pool);

  const { db, pool } = connectDatabase(databaseUrl, logger, options);
  const context: Context = { db, pool, config, services, clock, logger };
  const stopWorker = options.hasWorker
    ? await startWorker({ ...context, ...backgroundDatabase })
    : undefined;

  const app = createApp(context, options);
  app.addHook('onClose', async () => {
    await stopWorker?.();
    await Promise.all([pool.end(), backgroundDatabase.pool.end()]);
  });
  return { app, context };
}
