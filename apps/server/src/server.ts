import type { Logger } from 'pino';
import type { Clock, Config, Context } from './context';
import { connectDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { createApp, type AppOptions } from './http/app';
import { startWorker } from './jobs/worker';
import type { Services } from './services';

export interface ServerOptions extends AppOptions {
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
  const { config, services, clock, logger } = options;
  const { db, pool } = connectDatabase(options.databaseUrl, logger);
  const context: Context = { db, pool, config, services, clock, logger };
  await migrateDatabase(db, pool);

  const app = createApp(context, options);
  const stopWorker = options.hasWorker ? await startWorker(context) : undefined;
  app.addHook('onClose', async () => {
    await stopWorker?.();
    await db.destroy();
  });
  return { app, context };
}
