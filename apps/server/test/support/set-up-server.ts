import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './test-server';

/** Starts one server for a test file. Each test gets the default stand-ins and no rate limits. */
export async function setUpServer(options = {}) {
  const server = await startTestServer(options);
  const defaultServices = { ...server.services };
  beforeEach(async () => {
    Object.assign(server.services, defaultServices);
    // Noon, so that no test crosses a local midnight by chance.
    server.clock.set(`${new Date().toISOString().slice(0, 10)}T12:00:00Z`);
    await server.db.deleteFrom('rateLimits').execute();
  });
  afterAll(() => server.stop());
  return server;
}
