import { callEndpoint } from '@penpal/contract';
import { pino } from 'pino';
import { createDatabase, dropDatabase } from '../../../../dev/server/database';
import { startDevServer, type DevServerOptions } from '../../../../dev/server/start-dev-server';
import { createTestDatabaseName } from './template-database';
import { createTestClock } from './test-clock';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The dev server on a free port, with its own empty database and an adjustable clock. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const databaseName = createTestDatabaseName();
  const databaseUrl = await createDatabase(databaseName, process.env.TEMPLATE_DATABASE_NAME);
  const clock = createTestClock();
  const logger = pino({ level: 'error' });
  const server = await startDevServer({ databaseUrl, port: 0, clock, logger, ...options });

  return {
    ...server,
    databaseUrl,
    clock,
    db: server.context.db,
    /** Assign to a field to replace that stand-in. */
    services: server.context.services,
    call: (name, input = {}, accessToken?: string) =>
      callEndpoint(name, input, { baseUrl: server.url, accessToken }),
    async stop() {
      await server.stop();
      await dropDatabase(databaseName);
    },
  };
}
